import type { Vocabulary } from './format';

export const mason: Vocabulary = {
  trade: {
    en: {
      12: `=mason, stonemason, =bricklayer, brickie, =plasterer`,
      6: `masonry, builder, stonemasonry, building work`,
    },
    fr: {
      12: `=maçon, =maçonne, =plâtrier, plaquiste, façadier, tailleur de pierre`,
      6: `=maçonnerie, gros œuvre`,
    },
  },
  walls: {
    en: {
      6: `repoint, tuckpoint, tuck pointing, =bricklaying, build a wall, rebuild a wall, brick up`,
      4: `brick, brickwork, blockwork, stonework, mortar, =pointing, breeze block, breezeblock, cinder block, cinderblock,
        concrete block, block wall, cmu, garden wall, retaining wall, boundary wall, stone wall, dry stone, party wall,
        cavity wall, wall tie, sandstone, limestone, fieldstone, bluestone, stone veneer, coping stone, capstone, parapet,
        weep hole, airbrick`,
      3: `stone, spall, efflorescence`,
      2: `=block, lime, pillar, pier, crumble, coping, rock, boulder, adobe`,
      1: `wall, granite, marble, column, rebuild, collapse, lean, bulge`,
    },
    fr: {
      6: `rejointoyer, rejointoiement, jointoiement, monter un mur, construire un mur, bâtir un mur, =murer`,
      4: `brique, briquette, parpaing, agglo, moellon, mortier, muret, murette, mur de clôture, =soutènement,
        pierre de taille, mur en pierre, mur mitoyen, meulière, béton cellulaire, =chaperon, couvertine, torchis, =pisé`,
      3: `pierre, chaux, pilier`,
      2: `effrite, écroule, effondre, éboulement`,
      1: `=mur, granit, marbre, poteau, construire, construction`,
    },
  },
  structure: {
    en: {
      6: `knock through, knock down a wall, remove a wall, take down a wall, knock out a wall, underpin`,
      4: `foundation, =footing, subsidence, lintel, rsj, supporting wall, structural wall, steel beam, stem wall,
        basement wall, house extension, rear extension, kitchen extension`,
      3: `knock down, load bearing, bearing wall, demolish, demolition, garage conversion, footer`,
      2: `=extension, structural, excavate, settlement, groundwork, loft conversion`,
      1: `porch, crawlspace, crawl space`,
    },
    fr: {
      6: `abattre un mur, casser un mur, ouvrir un mur, abattre une cloison, casser une cloison, créer une ouverture`,
      4: `fondation, mur porteur, linteau, ipn, sous-œuvre, soubassement, chaînage, surélévation, vide sanitaire`,
      3: `démolir, démolition, agrandissement, extension, terrassement, affaissement, semelle, porteur`,
      2: `cloison, agrandir, tassement`,
    },
  },
  cracks: {
    en: {
      4: `cracked wall, wall crack, crack in the wall, hairline crack, settlement crack`,
      2: `crack, hole in the wall`,
    },
    fr: { 4: `lézarde, microfissure`, 3: `fissure`, 2: `trou dans le mur` },
  },
  concrete: {
    en: {
      4: `concrete, cement, screed, rebar, paving, paver, flagstone, cobble, cobblestone, block paving, quikrete, kerb,
        sidewalk, hardstanding, mudjacking`,
      3: `slab, patio, driveway, pavement, walkway, doorstep, front step, garden step, garage floor, self levelling,
        self leveling, aggregate`,
      2: `path, pathway, curb, asphalt, tarmac, stoop, trowel, hardcore, basement floor, =steps`,
      1: `pour, gravel, step, pad`,
    },
    fr: {
      4: `béton, bétonner, ciment, chape, dallage, pavage, ferraillage, coffrage, couler une dalle`,
      3: `=dalle, pavé, ragréage, perron, trottoir, appui de fenêtre, margelle`,
      2: `=terrasse, =allée, seuil, bordure, enrobé, goudron`,
    },
  },
  plaster: {
    en: {
      6: `replaster, =plastering, rerender`,
      4: `render, stucco, pebbledash, pebble dash, roughcast, parge, plasterwork, skim coat`,
      3: `plaster, skim, plasterboard, artex`,
      2: `drywall, sheetrock, gypsum, lath, coving, cornice, facade`,
    },
    fr: {
      6: `ravalement, ravaler, replâtrer`,
      4: `crépi, crépir, enduit extérieur, enduit de façade, plâtrerie, stuc`,
      3: `plâtre, façade, placo, placoplâtre, ba13`,
      2: `enduit, enduire, faux plafond, corniche`,
    },
  },
  chimneys: {
    en: {
      4: `chimney breast, chimney stack, chimney pot, firebrick`,
      3: `chimney, hearth, fire pit, pizza oven`,
      2: `fireplace, firebox`,
    },
    fr: { 4: `souche de cheminée`, 3: `=cheminée, four à pain`, 2: `âtre, barbecue` },
  },
  damp: {
    en: {
      4: `rising damp, penetrating damp, damp proof, damp course, dpc, =tanking`,
      2: `damp`,
      1: `waterproof`,
    },
    fr: { 4: `remontée capillaire, salpêtre, cuvelage`, 2: `humidité, mur humide`, 1: `infiltration` },
  },
};
