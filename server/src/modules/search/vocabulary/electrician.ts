import type { Vocabulary } from './format';

export const electrician: Vocabulary = {
  trade: {
    en: {
      12: `electrician, sparky, electrical contractor, electrical engineer`,
      4: `=electrical, =electrics, =electricity`,
      2: `=electric`,
    },
    fr: { 12: `électricien, électricienne`, 4: `=électricité, =élec`, 3: `=électrique` },
  },
  sockets: {
    en: {
      4: `socket, receptacle, power point, powerpoint, plug socket, wall plug, fused spur, shaver point, light switch,
        lightswitch, dimmer, way switch, wall switch, smart switch, pull cord, pull switch, single pole, double pole,
        gang box, back box, backbox, pattress, switch plate, nema, leviton, lutron`,
      3: `outlet, =switch, =switches, prong, gang, extension cord, extension lead, power strip, =isolator`,
      2: `plug, unplug, spur, usb, faceplate, cord, =switched, timer`,
      1: `toggle, rocker, adapter, adaptor`,
    },
    fr: {
      4: `=prise, prise de courant, multiprise, interrupteur, va-et-vient, variateur, télérupteur, bouton poussoir`,
      3: `minuterie, rallonge`,
      2: `=brancher, =branché, branchement, débrancher, rebrancher`,
    },
  },
  lighting: {
    en: {
      4: `=lighting, light fitting, light fixture, ceiling light, wall light, outside light, outdoor light, garden light,
        security light, flood light, floodlight, spotlight, downlight, downlighter, recessed light, can light, pot light,
        strip light, led strip, cabinet light, chandelier, sconce, ceiling rose, bulb, lightbulb, lampholder, ballast,
        fluorescent, halogen, incandescent, cfl, photocell, luminaire, gu10`,
      3: `light, lamp, =led, pendant, motion sensor, motion detector, pir, dimmable`,
      2: `fixture, dim`,
      1: `sensor, recessed, glow`,
    },
    fr: {
      4: `lumière, éclairage, luminaire, lampe, ampoule, plafonnier, lustre, =applique, néon, halogène, douille, led,
        lampadaire, réglette`,
      3: `spot, projecteur, détecteur de mouvement, éclairer`,
      2: `suspension`,
      1: `allume, éteint`,
    },
  },
  faults: {
    en: {
      4: `power cut, powercut, power outage, power failure, no power, lost power, power out, power off, power surge,
        blackout, brownout, short circuit, electric shock, fault finding, find a fault, electrical fault, ground fault,
        arc fault, earth fault, earth leakage, flicker, =tripping, =tripped, =trips, blown fuse, fuse blown,
        no electricity, no electric`,
      3: `outage, spark, arcing, shorted out, shorting out, overload`,
      2: `power, =trip, shock, buzz, surge, burning smell, tingle`,
      1: `hum, dead, scorch, blown, blink, fault`,
    },
    fr: {
      4: `coupure de courant, panne de courant, plus de courant, pas de courant, panne électrique, panne d'électricité,
        plus d'électricité, court-circuit, disjoncte, =plombs, faux contact, surtension, coup de jus, fuite de courant`,
      3: `=courant, étincelle, grésille, grésillement, clignote, recherche de panne`,
      2: `saute, coupure, surcharge, décharge, odeur de brûlé, scintille, vacille`,
    },
  },
  fuseBoxes: {
    en: {
      4: `fuse, fusebox, fuse box, fuseboard, fuse board, consumer unit, distribution board, switchboard, breaker,
        circuit breaker, breaker box, electrical panel, electric panel, main panel, service panel, subpanel, sub panel,
        load center, bus bar, busbar, rcd, rcbo, mcb, gfci, gfi, afci, surge protector, transfer switch, main switch,
        trip switch, service entrance, electric meter, electricity meter, smart meter, contactor`,
      2: `disconnect, interlock, lug, feeder, relay`,
      1: `panel, meter, mains`,
    },
    fr: {
      4: `tableau électrique, disjoncteur, fusible, =différentiel, compteur électrique, linky, parafoudre, =contacteur,
        coffret électrique, armoire électrique, panneau électrique, coupe-circuit, heures creuses`,
      2: `tableau, compteur`,
    },
  },
  wiring: {
    en: {
      6: `rewire, =wiring, hardwire`,
      4: `wire, circuit, romex, conduit, junction box, electrical box, ring main, twin and earth, =earthing, =grounding,
        =grounded, ungrounded, ground wire, ground rod, neutral, voltage, volt, amp, amperage, ampacity, awg, thhn, emt,
        knob and tube, three phase, 3 phase, single phase, pigtail, wago, multimeter, =nec, 110v, 120v, 220v, 230v, 240v,
        15a, 20a, 30a, 50a, 100a, 200a`,
      3: `cable, transformer, watt, wattage, =trunking, polarity, 12v, 24v, =conductor`,
      2: `splice, terminal, phase, =earth, kw, capacitor`,
      1: `ground, connector, gauge, current, =bonding`,
    },
    fr: {
      6: `recâbler, câblage, installation électrique, rénovation électrique`,
      4: `fil électrique, mise à la terre, prise de terre, boîte de dérivation, triphasé, monophasé, volt, voltage,
        ampère, ampérage, goulotte, domino, wago, 220v, 230v`,
      3: `câble, =fil, gaine, neutre, transformateur, transfo, dénudé, watt`,
      2: `phase, tension`,
      1: `raccordement, saignée`,
    },
  },
  inspections: {
    en: {
      4: `eicr, pat test, electrical safety, electrical certificate, electrical inspection, part p`,
      1: `safety inspection, safety report, condition report`,
    },
    fr: { 4: `diagnostic électrique, consuel`, 2: `norme, conformité` },
  },
  equipment: {
    en: {
      6: `electric shower, electric radiator, electric heating, electric heater`,
      4: `doorbell, door bell, intercom, entryphone, car charger, ev charger, charging point, charging station, wallbox,
        evse, ceiling fan, storage heater, baseboard heater, solar panel, photovoltaic, inverter, smart home,
        home automation`,
      3: `charger, =ev, =generator, smoke alarm, smoke detector, fire alarm, extractor, exhaust fan, bathroom fan,
        ethernet, cat5, cat5e, cat6, cctv, solar, induction, electric gate`,
      2: `fan, cooker, hob, cooktop, oven, thermostat, alarm, burglar alarm, camera, chime, coax, phone line, motor`,
      1: `range, stove, dryer, microwave, heater, battery, appliance, remote, hot tub`,
    },
    fr: {
      6: `radiateur électrique, chauffage électrique`,
      4: `sonnette, interphone, visiophone, borne de recharge, wallbox, convecteur, domotique, photovoltaïque,
        panneau solaire, onduleur, ventilateur de plafond, voiture électrique, rj45`,
      3: `vmc, détecteur de fumée, groupe électrogène, portail électrique, vidéosurveillance, induction, carillon, borne`,
      2: `=ventilateur, extracteur, plaque de cuisson, =four, alarme, caméra, thermostat, digicode, motorisation, recharge`,
      1: `hotte, moteur, cuisinière`,
    },
  },
};
