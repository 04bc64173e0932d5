import type { Translated } from '@tradesman/contract/text/language';

// Words that point to no trade. None is taken for a misspelling, a half-typed word or someone's name.

/** These are skipped, so that "locked myself out" is "locked out". */
export const ARTICLES: Translated = {
  en: `a an the my our your his her their its this these those some myself ourselves himself herself me us s`,
  fr: `un une le la les l de du des d mon ma mes notre nos votre vos son sa ses leur leurs ce cet cette ces`,
};

/** What follows one of these is the setting, and counts for less: "a socket near the sink". */
export const SETTINGS: Translated = {
  en: `in inside near behind beside next under underneath beneath below above around after without`,
  fr: `dans près derrière côté sous dessous dessus autour après suite sans`,
};

/** These choose between services on one subject, such as "Boiler repair" and "Boiler service". */
export const KINDS_OF_WORK: Record<string, Translated> = {
  repair: {
    en: `repair fix mend broken broke breakdown fault faulty fail problem issue trouble error wrong damage stuck loose
      stopped not no won't doesn't isn't can't noise noisy bang rattle leak drip emergency urgent`,
    fr: `réparer réparation dépanner dépannage panne cassé défectueux problème souci erreur abîmé endommagé bloqué hs
      pas plus bruit fuite fuit urgence urgent`,
  },
  install: {
    en: `install installation fit new replace replacement change swap add extra upgrade put lay build`,
    fr: `installer installation poser pose nouveau nouvelle neuf neuve remplacer remplacement changer changement
      ajouter ajout créer création`,
  },
  maintain: {
    en: `service maintenance maintain annual yearly check inspect inspection test certificate`,
    fr: `entretien entretenir révision annuel contrôle vérifier vérification diagnostic certificat`,
  },
};

export const EVERYDAY_WORDS: Translated = {
  en: `i i'm i've we you he she it it's they them that there here what what's which who why how when where whether
    is are am was were be been being has have had do does did done can could should would will shall may might must
    don't didn't aren't wasn't haven't hasn't couldn't wouldn't shouldn't cannot
    and or but if so as than then because while until since though although also just only even still yet again very too
    of to for from with on onto off at by up down out over into through between across along against about before
    all any both each every few many much more most less several same another one two three four five six ten half
    first second last double single whole part piece something anything nothing someone somebody anyone everything
    need want like look find get got go going gone went come came keep kept make made take took give use try help please
    work stop start turn run move remove open close shut cut hang hung hold pull push fall fell fallen drop leave left
    lose lost know think tell seem sound smell feel show cause mean happen attach connect mount cover fill seal match
    convert extend raise lower adjust prevent protect avoid choose identify determine apply drill level support set
    good best better bad worse right correct proper properly possible normal ok okay easy hard quick fast slow slowly
    cheap cheapest affordable reliable local nearby qualified certified professional recommended available
    price cost quote estimate job hour day week weekend month year time today tomorrow tonight night morning now asap soon
    old big small large little long short high low wide deep thick thin heavy hot cold warm cool dry full empty weak
    loud strange weird constant constantly sometimes always never suddenly different existing original standard
    black white red blue yellow grey gray dark metal steel plastic rubber paper foam air fire rain winter summer weather
    house home flat apartment condo property building office shop room bedroom living dining lounge hall hallway
    kitchen bathroom basement cellar attic loft garage garden upstairs downstairs outside outdoor indoor interior
    exterior front back rear side top bottom middle corner edge end area space place surface hole line box point spot
    type kind size way thing stuff tool material product system unit code plan car van neighbour neighbor landlord tenant`,
  fr: `je j tu il elle on nous vous ils elles moi lui se s me m y en ça cela c qui que qu quoi où quand comment pourquoi
    suis est sont était été être ai a as avons avez ont avait avoir fait faire faut peux peut pouvez dois doit va vais
    ne n et ou mais donc car si comme très trop peu bien mal aussi encore toujours jamais déjà rien tout toute tous
    à au aux sur pour par avec chez vers entre contre depuis avant pendant devant dehors dedans partout
    deux trois quatre cinq six dix plusieurs chaque quelque quelqu quelqu'un chose même premier dernier double
    besoin cherche recherche veux voudrais souhaite aimerais aide aider bonjour merci svp plaît trouver venir
    marche fonctionne arrête arrive reste tient tourne tombe bouge passe sent ouvre ouvrir ferme fermer mettre mis mise
    refaire rénover rénovation enlever retirer déplacer fixer couper perdu oublié laissé pris sort sortir rentrer
    bon bonne meilleur mauvais cher rapide sérieux proche proximité disponible artisan professionnel entreprise
    prix tarif devis travaux travail intervention heure jour semaine mois an matin soir nuit hier demain aujourd hui vite
    vieux vieille ancien petit grand gros haut bas long chaud froid sec plein vide lent lentement fort bizarre odeur
    noir rouge bleu jaune gris métal fer plastique air feu pluie hiver
    maison appartement appart studio logement immeuble bureau magasin pièce chambre salon séjour salle couloir entrée
    cuisine cave grenier garage jardin balcon étage sol intérieur extérieur arrière coin trou voisin propriétaire
    locataire voiture`,
};

/** Words of the trades that people are also called: "Stone Joinery" may be a name, where "Boiler Repair" may not. */
export const ALSO_NAMES = `mason carpenter painter joiner stone wood woods wall walls waters lock key keys sparks power
  powers gates bush ivy oak pine cedar maple birch rock pierre bois chêne fils`;
