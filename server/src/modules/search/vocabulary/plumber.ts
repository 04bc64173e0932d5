import type { Vocabulary } from './format';

export const plumber: Vocabulary = {
  trade: {
    en: {
      12: `plumber, gas engineer, heating engineer, boiler engineer, drainage engineer, gas fitter, gasfitter,
        pipefitter, gas man, gas safe`,
      6: `=plumbing`,
    },
    fr: { 12: `=plombier, =plombière, =chauffagiste, installateur sanitaire`, 6: `=plomberie` },
  },
  leaks: {
    en: {
      4: `burst pipe, frozen pipe, water leak, leaking water, leak detection, pinhole leak, slab leak, water everywhere,
        water coming, water pouring, water dripping`,
      3: `leak, leek, leaky, leakage, drip, drippy, burst, gush, dribble, trickle`,
      2: `flood, puddle, spurt, squirt, weep, overflow`,
      1: `seep, wet patch, wet, frozen, freeze, thaw`,
    },
    fr: {
      4: `fuite d'eau, dégât des eaux, recherche de fuite, goutte à goutte, eau partout, tuyau percé`,
      3: `fuite, fuit, fuir, fuient, fuyant, goutte, suinte, dégouline, gicle`,
      2: `coule, inondation, inondé, flaque, déborde, débordement, ruisselle`,
      1: `gelé, éclaté, mouillé`,
    },
  },
  pipes: {
    en: {
      6: `replumb, repipe, plumb in`,
      4: `pipework, water pipe, copper pipe, lead pipe, water line, supply line, water main, water supply, water meter,
        water pressure, water hammer, no water, stopcock, stop cock, stop tap, stop valve, shutoff valve, shut off valve,
        isolation valve, ball valve, gate valve, check valve, pressure reducing valve, pressure regulator, prv, backflow,
        pex, cpvc, polybutylene, sharkbite, compression fitting, push fit, speedfit, ptfe, teflon tape, pipe dope,
        water softener, water filter, reverse osmosis, well pump, pressure tank, booster pump, water pump, water tank,
        airlock, air lock, hard water, brown water, rusty water, well water, plumber's putty, plumber's tape`,
      3: `pipe, valve, cold water, low pressure, limescale, descale, softener, running water, water flow, =plumbed`,
      2: `water, solder, shutoff, =tubing, =coupling, elbow, nipple, ferrule, manifold, hose, pvc, =abs, sediment, psi`,
      1: `copper, brass, galvanized, galvanised, cast iron, pressure, pump, tee, union, gasket, flow, tank, thread`,
    },
    fr: {
      4: `tuyau, tuyauterie, canalisation, conduite d'eau, arrivée d'eau, prise d'eau, alimentation en eau, compteur d'eau,
        robinet d'arrêt, vanne d'arrêt, pression d'eau, réducteur de pression, coup de bélier, clapet anti-retour,
        adoucisseur, osmoseur, surpresseur, multicouche, nourrice, colonne d'eau, coupure d'eau, plus d'eau, pas d'eau,
        filtre à eau, eau marron, sanitaire`,
      3: `vanne, eau froide, calcaire, tartre, entartré, détartrer, détartrage, brasure`,
      2: `eau, pression, débit, =raccord, flexible, clapet`,
      1: `cuivre, soudure, pompe, joint`,
    },
  },
  taps: {
    en: {
      4: `=tap, faucet, mixer tap, spigot, hose bib, hose bibb, sillcock, aerator, tap washer, monobloc, tap handle`,
      3: `spout, cartridge`,
      2: `mixer, o ring`,
      1: `washer, sprayer`,
    },
    fr: {
      4: `robinet, robinetterie, mitigeur, =mélangeur, mousseur, col de cygne, champlure`,
      2: `cartouche`,
    },
  },
  toilets: {
    en: {
      4: `toilet, loo, wc, lavatory, commode, urinal, cistern, ballcock, ball cock, flapper, fill valve, float valve,
        flush valve, wax ring, closet flange, macerator, saniflo, bidet, won't flush, not flushing, =flushing`,
      2: `flush, flange, siphon, syphon`,
      1: `bowl, float`,
    },
    fr: {
      4: `toilette, wc, chiottes, chasse d'eau, cuvette, sanibroyeur, abattant, flotteur, urinoir, bidet, bâti-support`,
      3: `=chasse`,
      2: `broyeur, réservoir`,
    },
  },
  drains: {
    en: {
      4: `drain, drainpipe, unblock, unclog, clog, blockage, plughole, plug hole, sewer, sewage, septic, cesspit,
        waste pipe, soil pipe, soil stack, vent stack, wet vent, p trap, u bend, bottle trap, cleanout, standpipe,
        garbage disposal, waste disposal, garburator, insinkerator, sump pump, ejector pump, air admittance valve,
        =rodding, drano, wastewater, grey water, gray water, sink plug, bath plug`,
      3: `=blocked, plunger, gurgle, backing up, backs up, backed up, manhole, sump, =disposer`,
      2: `drainage, trap, snake, auger, gully, stopper, strainer, tailpiece, disposal, =jetting, soakaway`,
      1: `waste, vent`,
    },
    fr: {
      4: `déboucher, débouchage, déboucheur, dégorgement, engorgé, siphon, =bonde, égout, tout-à-l'égout, eaux usées,
        fosse septique, pompe de relevage, hydrocurage, curage, remontée d'odeur, assainissement`,
      3: `=bouché, =bouchée, évacuation, évacue, refoule, refoulement, glouglou, gargouille, écoule, écoulement`,
      2: `bouchon, obstrué, furet, ventouse, vidange, stagne, vide pas, vide plus, vide mal`,
    },
  },
  bathrooms: {
    en: {
      4: `=sink, basin, washbasin, bathtub, showerhead, shower head, shower tray, shower pan, shower valve, wet room,
        wetroom, bathroom suite, bathroom fitter, new bathroom, diverter`,
      3: `shower, bath, tub`,
      2: `jacuzzi, vanity, ensuite, en suite, dishwasher, washing machine, ice maker`,
      1: `bathroom, cloakroom, silicone, reseal, sealant, laundry`,
    },
    fr: {
      4: `évier, lavabo, vasque, lave-mains, baignoire, douche, douchette, pommeau, receveur`,
      2: `bain, salle d'eau, lave-vaisselle, lave-linge, machine à laver, balnéo`,
      1: `salle de bain, sdb, silicone`,
    },
  },
  boilers: {
    en: {
      4: `=boiler, combi, hot water, water heater, hot water heater, electric water heater, tankless, hot water tank,
        hot water cylinder, unvented cylinder, megaflo, geyser, expansion tank, expansion vessel, pilot light, won't light, anode,
        relief valve, thermocouple, heat exchanger, condensate pipe, no heating, no heat, kettling, boiler lockout`,
      3: `immersion, immersion heater, lukewarm, vaillant, baxi, viessmann, rheem, =heating`,
      2: `furnace, flue, heat pump`,
      1: `pilot, burner, ignite`,
    },
    fr: {
      4: `=chaudière, chauffe-eau, chauffe-eau électrique, chauffe-bain, cumulus, ballon d'eau chaude, eau chaude,
        plus d'eau chaude, pas d'eau chaude, groupe de sécurité, vase d'expansion, veilleuse, =circulateur`,
      3: `ballon, chauffage, pompe à chaleur, eau tiède, thermodynamique`,
      2: `fioul, mazout, =brûleur, soupape`,
    },
  },
  radiators: {
    en: {
      4: `radiator, central heating, underfloor heating, trv, thermostatic valve, heated towel rail, power flush,
        powerflush, zone valve, hydronic`,
      3: `radiant, =rad`,
      2: `bleed, thermostat, towel rail`,
      1: `=heat, heater, underfloor`,
    },
    fr: {
      4: `radiateur, chauffage central, plancher chauffant, chauffage au sol, désembouage, désembouer,
        robinet thermostatique`,
      3: `purger, purgeur`,
      2: `thermostat, sèche-serviettes, chauffe pas, chauffe plus`,
    },
  },
  gas: {
    en: {
      4: `gas pipe, gas line, gas leak, gas hob, gas cooker, gas stove, gas fire, gas oven, gas range, gas meter,
        gas safety, gas certificate, cp12`,
      3: `=gas, carbon monoxide, co alarm, co detector`,
      2: `propane, lpg`,
    },
    fr: { 4: `fuite de gaz, gazinière, compteur de gaz`, 3: `gaz, monoxyde`, 2: `propane, butane` },
  },
};
