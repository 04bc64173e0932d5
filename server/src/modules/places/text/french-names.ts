// GeoNames gives each place its English name where it has one, and its other names without their languages.
// So the French names are listed here, by country. Most places have none, and keep their local name.

const NAMES: Record<string, string> = {
  AE: 'Abu Dhabi=Abou Dabi, Dubai=Dubaï',
  AF: 'Kabul=Kaboul',
  AM: 'Yerevan=Erevan',
  AT: `Vienna=Vienne, Salzburg=Salzbourg, Carinthia=Carinthie, Lower Austria=Basse-Autriche, Styria=Styrie,
    Upper Austria=Haute-Autriche`,
  AU: `Adelaide=Adélaïde, Australian Capital Territory=Territoire de la capitale australienne,
    New South Wales=Nouvelle-Galles du Sud, Northern Territory=Territoire du Nord,
    South Australia=Australie-Méridionale, Tasmania=Tasmanie, Western Australia=Australie-Occidentale`,
  AZ: 'Baku=Bakou',
  BD: 'Dhaka=Dacca',
  BE: `Brussels=Bruxelles, Antwerpen=Anvers, Gent=Gand, Brugge=Bruges, Leuven=Louvain, Mechelen=Malines,
    Kortrijk=Courtrai, Ostend=Ostende, Aalst=Alost, Ieper=Ypres, Brussels Capital=Bruxelles-Capitale,
    Flanders=Flandre, Wallonia=Wallonie`,
  CA: `Greater Sudbury=Grand Sudbury, British Columbia=Colombie-Britannique, New Brunswick=Nouveau-Brunswick,
    Newfoundland and Labrador=Terre-Neuve-et-Labrador, Northwest Territories=Territoires du Nord-Ouest,
    Nova Scotia=Nouvelle-Écosse, Prince Edward Island=Île-du-Prince-Édouard, Quebec=Québec`,
  CH: `Geneva=Genève, Basel=Bâle, Bern=Berne, Zürich=Zurich, Luzern=Lucerne, Sankt Gallen=Saint-Gall, Chur=Coire,
    Aargau=Argovie, Appenzell Ausserrhoden=Appenzell Rhodes-Extérieures,
    Appenzell Innerrhoden=Appenzell Rhodes-Intérieures, Basel-City=Bâle-Ville, Basel-Landschaft=Bâle-Campagne,
    Glarus=Glaris, Nidwalden=Nidwald, Obwalden=Obwald, Saint Gallen=Saint-Gall, Schaffhausen=Schaffhouse,
    Schwyz=Schwytz, Solothurn=Soleure, Thurgau=Thurgovie, Ticino=Tessin, Zug=Zoug`,
  CN: 'Beijing=Pékin, Guangzhou=Canton, Nanjing=Nankin, Inner Mongolia=Mongolie-Intérieure',
  CU: 'Havana=La Havane',
  CY: 'Nicosia=Nicosie',
  DE: `Köln=Cologne, Hamburg=Hambourg, Frankfurt am Main=Francfort-sur-le-Main, Frankfurt (Oder)=Francfort-sur-l'Oder,
    Aachen=Aix-la-Chapelle, Augsburg=Augsbourg, Braunschweig=Brunswick, Bremen=Brême, Dresden=Dresde,
    Freiburg=Fribourg-en-Brisgau, Hannover=Hanovre, Koblenz=Coblence, Konstanz=Constance, Mainz=Mayence,
    Nürnberg=Nuremberg, Regensburg=Ratisbonne, Saarbrücken=Sarrebruck, Trier=Trèves,
    Baden-Wurttemberg=Bade-Wurtemberg, Bavaria=Bavière, Brandenburg=Brandebourg, Lower Saxony=Basse-Saxe,
    Mecklenburg-Vorpommern=Mecklembourg-Poméranie-Occidentale, North Rhine-Westphalia=Rhénanie-du-Nord-Westphalie,
    Rheinland-Pfalz=Rhénanie-Palatinat, Saarland=Sarre, Saxony=Saxe, Saxony-Anhalt=Saxe-Anhalt, Thuringia=Thuringe,
    Upper Bavaria=Haute-Bavière, Lower Bavaria=Basse-Bavière, Upper Franconia=Haute-Franconie,
    Upper Palatinate=Haut-Palatinat, Swabia=Souabe`,
  DK: 'Copenhagen=Copenhague, Zealand=Seeland',
  DO: 'Santo Domingo=Saint-Domingue',
  DZ: 'Algiers=Alger',
  EG: 'Cairo=Le Caire, Alexandria=Alexandrie',
  ES: `Barcelona=Barcelone, Sevilla=Séville, Valencia=Valence, Zaragoza=Saragosse, Córdoba=Cordoue, Granada=Grenade,
    Cadiz=Cadix, Girona=Gérone, Murcia=Murcie, Pamplona=Pampelune, Salamanca=Salamanque, Toledo=Tolède,
    Andalusia=Andalousie, Asturias=Asturies, Balearic Islands=Îles Baléares, Basque Country=Pays basque,
    Canary Islands=Îles Canaries, Cantabria=Cantabrie, Castille and León=Castille-et-León,
    Castille-La Mancha=Castille-La Manche, Catalonia=Catalogne, Extremadura=Estrémadure, Galicia=Galice`,
  ET: 'Addis Ababa=Addis-Abeba',
  FR: `Brittany=Bretagne, Corsica=Corse, New Aquitaine=Nouvelle-Aquitaine, Normandy=Normandie,
    South Corsica=Corse-du-Sud, Upper Corsica=Haute-Corse, Upper Garonne=Haute-Garonne`,
  GB: `London=Londres, Edinburgh=Édimbourg, Dover=Douvres, England=Angleterre,
    Scotland=Écosse, Wales=Pays de Galles, Northern Ireland=Irlande du Nord, Greater London=Grand Londres`,
  GE: 'Tbilisi=Tbilissi',
  GR: 'Athens=Athènes, Thessaloníki=Thessalonique, Piraeus=Le Pirée, Attica=Attique, Crete=Crète, Thessaly=Thessalie',
  IL: 'Jerusalem=Jérusalem',
  IQ: 'Baghdad=Bagdad',
  IR: 'Tehran=Téhéran',
  IT: `Venice=Venise, Genoa=Gênes, Bologna=Bologne, Palermo=Palerme, Catania=Catane, Padova=Padoue, Parma=Parme,
    Pisa=Pise, Siena=Sienne, Verona=Vérone, Aosta=Aoste, Abruzzo=Abruzzes, Aosta Valley=Vallée d'Aoste,
    Apulia=Pouilles, Calabria=Calabre, Campania=Campanie, Emilia-Romagna=Émilie-Romagne,
    Friuli Venezia Giulia=Frioul-Vénétie Julienne, Lazio=Latium, Liguria=Ligurie, Lombardy=Lombardie,
    Piedmont=Piémont, Sardinia=Sardaigne, Sicily=Sicile, The Marches=Marches,
    Trentino-Alto Adige=Trentin-Haut-Adige, Tuscany=Toscane, Umbria=Ombrie, Veneto=Vénétie`,
  KR: 'Seoul=Séoul',
  KW: 'Kuwait City=Koweït',
  LB: 'Beirut=Beyrouth',
  MA: 'Marrakesh=Marrakech, Tangier=Tanger, Fes-Meknes=Fès-Meknès, Marrakesh-Safi=Marrakech-Safi',
  MT: 'Valletta=La Valette',
  MX: 'Mexico City=Mexico',
  NL: `The Hague=La Haye, Groningen=Groningue, Nijmegen=Nimègue, Friesland=Frise, Gelderland=Gueldre,
    Limburg=Limbourg, North Brabant=Brabant-Septentrional, North Holland=Hollande-Septentrionale,
    South Holland=Hollande-Méridionale, Zeeland=Zélande`,
  PH: 'Manila=Manille',
  PL: `Warsaw=Varsovie, Kraków=Cracovie, Mazovia=Mazovie, Greater Poland=Grande-Pologne,
    Lesser Poland=Petite-Pologne, Silesia=Silésie, Lower Silesia=Basse-Silésie, Pomerania=Poméranie`,
  PT: 'Lisbon=Lisbonne, Azores=Açores, Madeira=Madère',
  RO: 'Bucharest=Bucarest',
  RU: 'Moscow=Moscou, Saint Petersburg=Saint-Pétersbourg, St.-Petersburg=Saint-Pétersbourg',
  SA: 'Riyadh=Riyad, Mecca=La Mecque, Medina=Médine, Jeddah=Djeddah',
  SG: 'Singapore=Singapour',
  SY: 'Damascus=Damas, Aleppo=Alep',
  UA: 'Kyiv=Kiev, Odesa=Odessa',
  US: `New York City=New York, New Orleans=La Nouvelle-Orléans, Philadelphia=Philadelphie, California=Californie,
    District of Columbia=District de Columbia, Florida=Floride, Georgia=Géorgie, Hawaii=Hawaï, Louisiana=Louisiane,
    New Mexico=Nouveau-Mexique, North Carolina=Caroline du Nord, North Dakota=Dakota du Nord,
    Pennsylvania=Pennsylvanie, South Carolina=Caroline du Sud, South Dakota=Dakota du Sud, Virginia=Virginie,
    West Virginia=Virginie-Occidentale`,
  VN: 'Hanoi=Hanoï, Ho Chi Minh City=Hô Chi Minh-Ville',
  ZA: 'Cape Town=Le Cap, Western Cape=Cap-Occidental, Eastern Cape=Cap-Oriental, Northern Cape=Cap-Nord',
};

const IN_FRENCH = new Map(
  Object.entries(NAMES).flatMap(([countryCode, pairs]) =>
    pairs.split(/,\s*/).map((pair) => {
      const [name, french] = pair.split('=');
      return [`${countryCode} ${name}`, french] as const;
    }),
  ),
);

// A village that shares its name with a city or a state keeps it: Philadelphia, Mississippi.
const SMALLEST_TRANSLATED_TOWN = 25_000;

export function townInFrench(name: string, countryCode: string | null, population: number): string {
  return (population >= SMALLEST_TRANSLATED_TOWN && IN_FRENCH.get(`${countryCode} ${name}`)) || name;
}

const KIND =
  '(?:Autonomous |Regional |City and )?(?:Borough|City|County|Department|District|Division|Governorate|Municipality|Parish|Prefecture|Province|Region|Republic|State)';
const ENGLISH_KIND = new RegExp(`^${KIND} of |^County | ${KIND}$`, 'g');
const ENGLISH_WORD =
  /\b(?:North|South|East|West|Central|Upper|Lower|Greater|Capital|Islands?|Coast|River|Bay|Valley|Territory|and|of)(?:ern|east|west)*\b/;

/** "Kent" for "Kent County". Gives nothing for a name that would still be in English, such as "Northern Province". */
export function regionInFrench(name: string, countryCode: string | null): string | undefined {
  const listed = IN_FRENCH.get(`${countryCode} ${name}`);
  if (listed) return listed;
  const bare = name.replace(ENGLISH_KIND, '');
  return IN_FRENCH.get(`${countryCode} ${bare}`) ?? (ENGLISH_WORD.test(bare) ? undefined : bare);
}
