import type { Vocabulary } from './format';

export const other: Vocabulary = {
  trade: {
    en: {
      12: `handyman, handymen, handywoman, handyperson, handy man, roofer, tiler, glazier, =gardener, =landscaper,
        tree surgeon, arborist, exterminator`,
      1: `=other`,
    },
    fr: {
      12: `=bricoleur, =bricoleuse, homme à tout faire, homme toutes mains, multiservices, =couvreur, zingueur,
        =carreleur, =vitrier, =jardinier, =paysagiste, élagueur, =ramoneur, frigoriste, =déménageur`,
      1: `=autre`,
    },
  },
  oddJobs: {
    en: {
      6: `tv mount, mount a tv, hang a tv, tv bracket, tv on the wall`,
      4: `odd job, small job, curtain, =blinds, roller blind, venetian blind, hang a picture, picture hanging,
        hang a mirror, baby gate, grab rail, grab bar, clothesline, washing line`,
      3: `mirror, blind, awning, aerial, antenna, satellite dish`,
      2: `tv, television, picture`,
    },
    fr: {
      6: `accrocher un tableau, fixer une télé, fixer une tv, support tv`,
      4: `bricolage, petits travaux, tringle, rideau, =store, moustiquaire, barre d'appui`,
      3: `miroir, antenne, parabole`,
      2: `accrocher, =télé, télévision, tv, cadre`,
    },
  },
  assembly: {
    en: {
      6: `flat pack, flatpack, =assemble, =assembling, =assembled, furniture assembly`,
      3: `ikea, put together`,
      1: `=assembly`,
    },
    fr: { 6: `montage de meuble, monter un meuble, en kit`, 3: `ikea, assembler, =montage`, 1: `monter` },
  },
  roofs: {
    en: {
      6: `roof leak, leaking roof, leaky roof, roof is leaking, leak in the roof, reroof`,
      4: `roof, shingle, roof tile, ridge tile, skylight, velux, thatch, lead flashing, ice dam, epdm`,
      3: `slate`,
      2: `=flashing, soffit, fascia, eaves, dormer, moss`,
    },
    fr: {
      6: `fuite de toiture, fuite du toit, toit fuit, toit qui fuit, toiture fuit, toiture qui fuit`,
      4: `toit, toiture, tuile, ardoise, faîtage, zinguerie, velux, fenêtre de toit, démoussage, chaume, solin`,
      3: `couverture, lucarne`,
      2: `étanchéité, infiltration, zinc`,
    },
  },
  gutters: {
    en: { 6: `gutter, eavestrough, eaves trough`, 4: `downpipe, downspout` },
    fr: { 6: `=gouttière, chéneau`, 4: `eaux pluviales` },
  },
  tiling: {
    en: {
      6: `retile, regrout, =tiling`,
      4: `tile, grout, backsplash, splashback, thinset, mosaic, carpet, lino, linoleum, vinyl floor, lvt`,
      1: `ceramic, porcelain, vinyl`,
    },
    fr: {
      6: `carreler, recarreler`,
      4: `=carrelage, faïence, mosaïque, crédence, moquette, lino, sol pvc, tomette`,
      3: `carreau`,
    },
  },
  glass: {
    en: {
      4: `glazing, double glazing, reglaze, pane, broken window, smashed window, cracked window, window glass`,
      3: `glass`,
      2: `conservatory, shatter, smash, =misted`,
    },
    fr: { 4: `vitre, vitrage, vitrerie, vitrine, baie vitrée`, 2: `=verre, véranda, verrière` },
  },
  gardens: {
    en: {
      4: `=gardening, landscaping, lawn, mow, mower, lawnmower, strimmer, compost, flowerbed, flower bed, bramble, hedge, prune, weed, turf, stump, shrub`,
      3: `tree, grass, ivy, bush, overgrown, mulch, pond, swimming pool, irrigation`,
      2: `pool, sprinkler`,
      1: `garden, yard, plant, branch`,
    },
    fr: {
      4: `=jardinage, pelouse, gazon, tondre, tonte, =haie, élagage, élaguer, désherber, désherbage, débroussailler,
        débroussaillage, dessouchage, arbuste`,
      3: `arbre, herbe, lierre, piscine, arrosage`,
      1: `jardin`,
    },
  },
  appliances: {
    en: {
      6: `appliance repair, washing machine repair, dishwasher repair, oven repair`,
      4: `air conditioning, air conditioner, aircon, air con, hvac, mini split, ductwork, refrigerant, garage door,
        roller shutter, won't spin, not spinning`,
      3: `=cooling, a/c, air filter, air handler, evaporator, condenser, airflow, fridge, refrigerator, freezer, tumble dryer`,
      2: `=ac, duct, blower, =register, =condensation, compressor, ventilation, dehumidifier, humidifier, dryer, appliance`,
      1: `furnace, washing machine, dishwasher, oven, microwave`,
    },
    fr: {
      4: `électroménager, climatisation, climatiseur, clim, porte de garage, essore`,
      3: `frigo, réfrigérateur, congélateur, sèche-linge`,
      2: `ventilation, hotte, micro-ondes`,
      1: `lave-vaisselle, lave-linge, machine à laver, =four`,
    },
  },
  cleaning: {
    en: {
      6: `chimney sweep, sweep the chimney, chimney swept, window cleaning, window cleaner, pressure wash, power wash, jet wash`,
      4: `deep clean, tenancy clean, house clearance, rubbish, junk, man and van, moving house`,
      1: `clean, cleaner`,
    },
    fr: {
      6: `ramonage, ramoner`,
      4: `=ménage, =débarras, encombrants, déménagement, karcher, gravats`,
      2: `nettoyage`,
      1: `nettoyer`,
    },
  },
  pests: {
    en: {
      6: `carpenter ant, carpenter bee`,
      4: `pest, =rat, mouse, mice, rodent, wasp, hornet, cockroach, roach, bedbug, bed bug, termite, flea, infestation`,
      3: `=ant, =bee, pigeon, bird, animal, raccoon, =bat, spider, =flies, =bug, vermin, squirrel, mole, moth, insect`,
    },
    fr: {
      4: `nuisible, dératisation, désinsectisation, =rat, =souris, rongeur, guêpe, frelon, cafard, blatte, punaise de lit,
        termite`,
      3: `fourmi, pigeon, insecte, puce`,
    },
  },
  insulation: {
    en: {
      4: `asbestos, loft insulation, attic insulation, soundproof, sound proof, vapor barrier, vapour barrier, spray foam, scaffold, welding`,
      2: `insulation, =siding`,
    },
    fr: {
      4: `=amiante, désamiantage, laine de verre, insonorisation, échafaudage, ferronnerie`,
      3: `isolation, isoler`,
    },
  },
};
