import { MAX_CLIENTS } from '@tradesman/contract/api/clients';
import type { SkipCause, WarningCause } from '@tradesman/contract/rules/client-files';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError } from '../../../../http/api-error';

export const unreadable = (message: Translated): ApiError => new ApiError('unreadable', { message });

export const NOBODY_IN_IT: Translated = {
  en: 'This file is empty.',
  fr: 'Ce fichier est vide.',
};
export const NOT_TEXT: Translated = {
  en: 'This is not a CSV or vCard file. In Excel or Numbers, save the sheet as “CSV UTF-8”. Unpack a zip file first.',
  fr: 'Ce n’est pas un fichier CSV ou vCard. Dans Excel ou Numbers, enregistrez la feuille en « CSV UTF-8 ». Décompressez d’abord un fichier zip.',
};
export const NO_HEADINGS: Translated = {
  en: 'No column is headed “Name”. Add a row of headings at the top, such as Name, Phone, E-mail, Address and Notes.',
  fr: 'Aucune colonne ne s’intitule « Nom ». Ajoutez une ligne d’en-têtes, comme Nom, Téléphone, E-mail, Adresse et Notes.',
};
export const TOO_MANY_ROWS: Translated = {
  en: `This file holds over ${MAX_CLIENTS} people, which is more than you can keep.`,
  fr: `Ce fichier contient plus de ${MAX_CLIENTS} personnes, soit plus que vous ne pouvez en garder.`,
};
export const brokenRow = (row: number): Translated => ({
  en: `Row ${row} has a quotation mark that is not closed, or is far too long. Correct it and try again.`,
  fr: `La ligne ${row} contient un guillemet non fermé, ou est bien trop longue. Corrigez-la et réessayez.`,
});

export const REMARKS: Record<SkipCause | WarningCause, Translated> = {
  known: { en: 'Already among your clients', fr: 'Déjà parmi vos clients' },
  repeated: { en: 'Also earlier in the file', fr: 'Figure déjà plus haut dans le fichier' },
  left_out: { en: 'Left out by you', fr: 'Vous ne l’avez pas retenu' },
  no_name: { en: 'No name', fr: 'Pas de nom' },
  not_a_person: { en: 'A group or a total, not a person', fr: 'Un groupe ou un total, pas une personne' },
  extra_cells: {
    en: 'More cells than headings. A value that holds a comma or a semicolon needs quotation marks.',
    fr: 'Plus de cellules que d’en-têtes. Une valeur contenant une virgule ou un point-virgule doit être entre guillemets.',
  },
  cut_off: {
    en: 'The card is cut off. Export your contacts again.',
    fr: 'La fiche est tronquée. Exportez de nouveau vos contacts.',
  },
  same_phone: {
    en: 'One of your clients has this phone number, under another name.',
    fr: 'Un de vos clients a déjà ce numéro, sous un autre nom.',
  },
  rounded_phone: {
    en: 'The spreadsheet rounded the phone number, so it is left out. Format that column as text and import again.',
    fr: 'Le tableur a arrondi le numéro, qui est donc ignoré. Mettez cette colonne au format texte et réimportez.',
  },
  bad_phone: {
    en: 'The phone number cannot be read, so it goes in the notes.',
    fr: 'Le numéro est illisible et va donc dans les notes.',
  },
  bad_email: {
    en: 'The e-mail address cannot be read, so it goes in the notes.',
    fr: 'L’adresse e-mail est illisible et va donc dans les notes.',
  },
  shortened: {
    en: 'A very long name, address or note is cut short.',
    fr: 'Un nom, une adresse ou une note dépasse la longueur permise, et sa fin est coupée.',
  },
};
