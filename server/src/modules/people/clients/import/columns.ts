import { fold } from '../../../places/text/words';

// Headings of Google Contacts, Outlook and people's own sheets, in English and French. Each is written without its
// spaces, accents, numbers and the words of IDLE_WORDS.
const HEADINGS = {
  name: 'name names fullname displayname nomcomplet nomprenom prenomnom nomaffiche',
  title: 'title nameprefix prefix salutation titre civilite',
  first: 'firstname firstnames first givenname forename forenames prenom prenoms',
  middle: 'middlename additionalname deuxiemeprenom',
  last: 'lastname last familyname surname nom noms nomfamille',
  suffix: 'suffix namesuffix suffixe',
  otherName: 'client clients customer customers contact contacts nickname surnom',
  company:
    'company companyname business businessname organization organisation organizationname organisationname ' +
    'societe nomsociete entreprise nomentreprise raisonsociale',
  mobile:
    'mobile mob mobilephone mobiletel cell cellphone portable telportable telephoneportable telmobile ' +
    'telephonemobile gsm cellulaire',
  phone:
    'phone phones tel telephone telephones landline fixe telfixe telephonefixe contactnumber contactno ' +
    'companyphone telephonesociete',
  number: 'number numero',
  phoneLabel: 'phonetype phonelabel',
  email:
    'email emails mail emailaddress courriel mel adresseemail adressemail adressemessagerie adressecourrier ' +
    'adressecourriel adresseelectronique',
  street:
    'address addressline street streetaddress addressstreet postaladdress adresse adressepostale rue complementadresse',
  flat: 'flat apartment addressextendedaddress appartement',
  wholeAddress: 'addressformatted fulladdress adressecomplete',
  city: 'city town towncity citytown addresscity ville commune localite',
  region: 'state county region province addressregion depregion',
  postcode: 'postcode postalcode zip zipcode addresspostalcode codepostal cp npa',
  note: 'note notes comment comments remarks memo commentaire commentaires remarque remarques observations',
};

export type Holds = keyof typeof HEADINGS;

export interface Column {
  holds: Holds;
  /** Which of a person's phones or addresses it is about: `home`, `work`, `other`, Google's number, or nothing. */
  group: string;
}

const BY_HEADING = new Map(
  Object.entries(HEADINGS).flatMap(([holds, headings]) =>
    headings.split(' ').map((heading) => [heading, holds as Holds]),
  ),
);
const GROUPS = {
  home: /\b(home|domicile|maison|perso|personnel)\b/,
  work: /\b(business|work|office|bureau|travail|pro|professionnel|billing|facturation)\b/,
  other: /\b(other|autre)\b/,
};
const IDLE_WORDS =
  /\b(clients?|customers?|contact|value|number|numero|num|no|n|primary|main|principal|optional|d[eu]?|l|s|et)\b/g;
const LONGEST_HEADING = 60;

export function recogniseColumn(heading: string): Column | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const words = fold(heading.replaceAll(/(?<=[a-z])(?=[A-Z])/g, ' ')).replaceAll(/[^a-z]+/g, ' ');
  const [place = '', marker = ''] = Object.entries(GROUPS).find(([, pattern]) => pattern.test(words)) ?? [];
  const holds = [words, words.replace(marker, '').replaceAll(IDLE_WORDS, '')]
    .map((form) => BY_HEADING.get(form.replaceAll(' ', '')))
    .find(Boolean);
  // Google's "Address 2 - City" is of a second address, but a plain "Address 2" is the second line of the first.
  return holds && { holds, group: /\d+(?=[ _-]+[a-z])/i.exec(heading)?.[0] ?? place };
}
