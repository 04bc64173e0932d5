import type { Trade } from '@tradesman/contract/rules/trades';
import type { Translated } from '@tradesman/contract/text/language';

/** What people call a job, by the trade that does it. Plurals are understood. Common first names are left out. */
export const EVERYDAY_WORDS: Record<Trade, Translated> = {
  plumber: {
    en: `plumber plumbing leak leaking leaky drip dripping pipe pipework burst tap faucet toilet loo wc flush cistern
      sink basin drain drainage blocked blockage unblock clog clogged shower bath bathtub bathroom boiler radiator
      heating heater water flood flooded gas valve sewer`,
    fr: `plombier plomberie fuite fuit tuyau tuyauterie canalisation robinet mitigeur toilette chasse évier lavabo
      siphon bouché bouchée déboucher débouchage douche baignoire bain chaudière radiateur chauffage chauffagiste
      chauffe cumulus eau inondation gaz sanitaire`,
  },
  mason: {
    en: `mason masonry stonemason builder brick bricklayer bricklaying brickwork wall stone stonework concrete cement
      mortar pointing repointing render rendering plaster plasterer plastering chimney patio paving driveway
      foundation crack cracked slab`,
    fr: `maçon maçonnerie brique parpaing mur muret béton ciment mortier enduit crépi plâtre cheminée terrasse dalle
      chape fondation fissure fissuré façade ravalement`,
  },
  electrician: {
    en: `electrician electric electrical electricity socket outlet plug switch light lighting lamp bulb fuse fusebox
      breaker tripping wire wiring rewire rewiring cable power circuit charger doorbell`,
    fr: `électricien électricienne électricité électrique prise interrupteur lumière éclairage luminaire lampe ampoule
      fusible disjoncteur disjoncte câblage courant tableau sonnette interphone`,
  },
  carpenter: {
    en: `carpenter carpentry joiner joinery wood wooden woodwork timber shelf shelves shelving cupboard cabinet wardrobe
      worktop door window hinge stair staircase floor floorboard flooring skirting deck decking fence furniture`,
    fr: `menuisier menuiserie charpentier charpente ébéniste bois étagère placard armoire porte fenêtre volet charnière
      escalier parquet plancher plinthe clôture meuble`,
  },
  painter: {
    en: `painter paint painting repaint repainting decorator decorate decorating redecorate wallpaper wall ceiling
      varnish peeling`,
    fr: `peintre peinture peindre repeindre papier peint tapisser tapisserie mur plafond vernis décoration`,
  },
  locksmith: {
    en: `locksmith lock locked lockout unlock key door latch deadbolt padlock burglary`,
    fr: `serrurier serrurerie serrure clé clef verrou cadenas barillet cylindre porte claquée blindée enfermé enfermée
      cambriolage`,
  },
  other: {
    en: `handyman roof roofer roofing gutter gardener gardening tiler tiling glazier`,
    fr: `bricoleur bricolage toit toiture couvreur gouttière jardinier jardinage carreleur carrelage vitrier`,
  },
};

/** In "my kitchen tap is leaking", these say nothing about who is wanted. */
export const FILLER_WORDS: Translated = {
  en: `a an the my our i im we me is are am has have it its s t in on of to for from under with and or not no out need
    needs want help fix fixing repair replace change install fit fitting new old broken stuck lost working keeps
    hot cold urgent emergency front back kitchen bedroom room garden house home flat near`,
  fr: `un une le la les l de du des d mon ma mes notre je j ai est qui ne n pas plus dans sur sous pour avec et ou à au
    en besoin réparer réparation remplacer changer installer poser pose nouveau nouvelle cassé cassée bloqué bloquée
    perdu perdue panne chaude froide urgence cuisine chambre salle salon maison appartement dehors`,
};
