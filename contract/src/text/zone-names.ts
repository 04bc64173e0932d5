import type { Language } from './language';

/** The parts of zones' names that French writes differently. Phones have no list of them that we could ask for. */
const IN_FRENCH = new Map(
  `Africa=Afrique, America=Amérique, Antarctica=Antarctique, Arctic=Arctique, Asia=Asie, Atlantic=Atlantique,
  Australia=Australie, Indian=Océan Indien, Pacific=Pacifique, Argentina=Argentine, North Dakota=Dakota du Nord,
  Addis Ababa=Addis-Abeba, Algiers=Alger, Cairo=Le Caire, El Aaiun=Laâyoune, Lome=Lomé, Mogadishu=Mogadiscio,
  Ndjamena=N’Djamena, Barbados=La Barbade, Cayman=Les Caïmans, Detroit=Détroit, Dominica=La Dominique,
  Grenada=La Grenade, Havana=La Havane, Jamaica=Jamaïque, Mexico City=Mexico, Port of Spain=Port-d’Espagne,
  Puerto Rico=Porto Rico, Santo Domingo=Saint-Domingue, St Barthelemy=Saint-Barthélemy,
  St Johns=Saint-Jean de Terre-Neuve, St Kitts=Saint-Christophe, St Lucia=Sainte-Lucie, Ashgabat=Achgabat,
  Baghdad=Bagdad, Bahrain=Bahreïn, Baku=Bakou, Beirut=Beyrouth, Bishkek=Bichkek, Damascus=Damas, Dhaka=Dacca,
  Dubai=Dubaï, Dushanbe=Douchanbé, Famagusta=Famagouste, Hebron=Hébron, Irkutsk=Irkoutsk, Jerusalem=Jérusalem,
  Kabul=Kaboul, Kathmandu=Katmandou, Katmandu=Katmandou, Krasnoyarsk=Krasnoïarsk, Kuwait=Koweït, Macau=Macao,
  Manila=Manille, Muscat=Mascate, Nicosia=Nicosie, Novosibirsk=Novossibirsk, Rangoon=Rangoun, Riyadh=Riyad,
  Saigon=Saïgon, Sakhalin=Sakhaline, Samarkand=Samarcande, Seoul=Séoul, Singapore=Singapour, Tashkent=Tachkent,
  Tbilisi=Tbilissi, Tehran=Téhéran, Ulaanbaatar=Oulan-Bator, Yakutsk=Iakoutsk, Yekaterinburg=Iekaterinbourg,
  Yerevan=Erevan, Azores=Les Açores, Bermuda=Les Bermudes, Canary=Les Canaries, Cape Verde=Le Cap-Vert,
  Faeroe=Les Féroé, Faroe=Les Féroé, Madeira=Madère, South Georgia=Géorgie du Sud, St Helena=Sainte-Hélène,
  Adelaide=Adélaïde, Andorra=Andorre, Athens=Athènes, Brussels=Bruxelles, Bucharest=Bucarest,
  Copenhagen=Copenhague, Guernsey=Guernesey, Isle of Man=L’île de Man, Lisbon=Lisbonne, London=Londres,
  Malta=Malte, Moscow=Moscou, San Marino=Saint-Marin, Tirane=Tirana, Vatican=Le Vatican, Vienna=Vienne,
  Warsaw=Varsovie, Comoro=Les Comores, Mahe=Mahé, Maldives=Les Maldives, Mauritius=Maurice, Reunion=La Réunion,
  Easter=L’île de Pâques, Fiji=Les Fidji, Marquesas=Les Marquises, Noumea=Nouméa`
    .split(/,\s+/)
    .map((pair) => pair.split('=') as [string, string]),
);

/** America and New York, from `America/New_York`. */
export function zoneNameParts(timezone: string, language: Language): string[] {
  const parts = timezone.replaceAll('_', ' ').split('/');
  return language === 'fr' ? parts.map((part) => IN_FRENCH.get(part) ?? part) : parts;
}

/** French joins "de" to some names: "heure du Caire", "heure d’Athènes". */
export function withDeJoined(sentence: string): string {
  return sentence
    .replace(' de Le ', ' du ')
    .replace(' de Les ', ' des ')
    .replace(' de L’', ' de l’')
    .replace(/ de (?=[AEIOU])/, ' d’');
}
