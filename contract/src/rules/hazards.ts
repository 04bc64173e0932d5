/** In order of precedence: with gas about, the advice to use the main switch would be dangerous. */
export const HAZARDS = ['gas', 'carbon_monoxide', 'electrical'] as const;
export type Hazard = (typeof HAZARDS)[number];

// English and French together, in lower case and without accents. `*` is any ending, and `_` a space.
function anyOf(words: string): string {
  const patterns = words.replaceAll('*', '\\w*').split(/\s+/);
  return `\\b(?:${patterns.join('|').replaceAll('_', ' ')})\\b`;
}

function before(first: string, second: string, wordsBetween: number): string {
  return `${anyOf(first)}(?: \\S+){0,${wordsBetween}} ${anyOf(second)}`;
}

function near(one: string, other: string, wordsBetween: number): string {
  return `${before(one, other, wordsBetween)}|${before(other, one, wordsBetween)}`;
}

function unless(sign: string, wordsAnywhere: string): string {
  return `^(?!.*${anyOf(wordsAnywhere)}).*${sign}`;
}

const GAS = 'gas gass gaz propane butane lpg gpl';
const SMELL = 'smel* odor* odour* stink* stench whiff reek* odeur* sent sens senti* sentons sentait pue';
const LEAK = 'leak* leek* escap* fuit* echapp*';
const GAS_PIPE = `gas_pipe* gas_line* gas_main* gas_hose gas_meter gas_valve gas_tap gas_bottle gas_cylinder gas_supply
  gas_hob gas_cooker gas_stove gas_oven gas_range gas_fire propane_tank propane_line* de_gaz compteur_gaz gaziniere`;
const BURNER = `boiler furnace heater heating stove fire fireplace burner woodburner cooker flue
  chaudiere chauffage chauffe_eau poele cheminee insert gaziniere`;
const MONOXIDE =
  'monox* co_alarm* co_detector* co2_alarm* co2_detector* detecteur_de_co detecteur_co alarme_co';
const WIRING = `socket* outlet* receptacle* plug plugs switch switches dimmer* wire wires wiring cable* cord fuse* breaker*
  consumer_unit electrical_panel junction_box extension_lead electrics electric_meter gfci rcd
  prise prises multiprise* rallonge interrupteur* fil fils fusible* disjoncteur* tableau compteur_electrique`;
const LIGHTS = `light lights downlight* spotlight* lamp lamps bulb* ceiling_rose ceiling_fan
  lampe* luminaire* plafonnier* ampoule* lustre lumiere*`;
const ELECTRICS = `${WIRING} ${LIGHTS} electric electrical electricity electrique* electricite`;
const APPLIANCES = 'appliance* oven microwave machine dryer dishwasher fridge boiler heater four chaudiere';
const WATER = `water leak* drip* flood* rain* soak* pouring
  eau fuit* goutt* coule* inond* infiltr* pluie`;

// These hold a sign's words, and are not one.
const HARMLESS = new RegExp(
  [
    anyOf(`no_smell_of_\\w+ no_gas_smell no_gas_leak* no_burning no_spark* no_smoke not_smell_gas t_smell_gas
      t_smell_any* pas_d_odeur aucune_odeur sans_odeur sent_pas pas_de_fuite aucune_fuite pas_d_etincelle*`),
    anyOf(`sewer_gas wood_burning log_burning oil_burning coal_burning spark_plug* spark_ignit* not_spark*
      t_spark* smoke_alarm* smoke_detector* smoke_and_carbon smoke_and_co detecteur*_de_fumee* alarme*_de_fumee*
      flood_light* pilot_light* fire_door* mon_fils notre_fils prise_d_eau hot_tub hot_wire* hot_tap hot_and_cold hot_and_neutral`),
  ].join('|'),
  'g',
);

const SIGNS: Record<Hazard, string[]> = {
  gas: [
    near(SMELL, `${GAS} gassy`, 4),
    before(LEAK, GAS, 0) + `(?! ${anyOf('boiler water furnace heater combi')})`,
    before(GAS, `${LEAK} is_leak* is_escap* coming_out is_coming qui_fuit s_echappe qui_s_echappe`, 0),
    before('leak_of escape_of fuite*_de fuite*_du', GAS, 0),
    near(`${LEAK} hiss* siffl*`, GAS_PIPE, 5),
    near('hiss* siffl*', GAS, 1),
    near(
      'hit drilled cut_through nicked burst split cracked damaged ruptured perce* arrache* sectionne*',
      GAS_PIPE,
      3,
    ),
    // Drains and tap water can smell the same.
    unless(
      anyOf('rotten_egg* eggy sulphur sulfur oeuf*_pourri* soufre'),
      'water tap faucet drain* sink toilet shower bathroom eau robinet canalisation* evier wc toilettes douche',
    ),
  ],
  carbon_monoxide: [
    // Having an alarm fitted is no emergency, unless one is sounding.
    unless(
      anyOf(MONOXIDE),
      'install* fit fitt* replac* new buy mount* put where test* pose* remplac* changer achet*',
    ),
    near(
      MONOXIDE,
      'off beep* bleep* sound* ring* trigger* leak* poison* sonn* bip* declench* fuite intox*',
      8,
    ),
    anyOf('co_leak* co_poison* intoxication_au_co fuite_de_co'),
    near(
      'headache* dizz* nause* drowsy feel*_sick maux_de_tete mal_de_tete mal_a_la_tete vertige*',
      BURNER,
      12,
    ),
    near('fumes emanation*', BURNER, 6),
    near(
      'soot sooty suie yellow_flame* orange_flame* flame*_is_yellow flamme*_jaune* flamme*_orange*',
      `${GAS} boiler furnace chaudiere`,
      8,
    ),
  ],
  electrical: [
    near(SMELL, 'burning burnt burned melting brule crame fondu roussi', 4),
    anyOf('sparking sparked arcing arced etincel* arc_electrique electrocut* electris*'),
    near('spark sparks', `${WIRING} ${LIGHTS} ${APPLIANCES}`, 8),
    before('sparks', 'from coming came fly* flew when out', 0),
    '^(?:sparks|burning)$',
    near('smoke smoking fume fumee', APPLIANCES, 5),
    near('fishy fish_smell of_fish like_fish buzz*', WIRING, 4),
    anyOf(
      'something_is_burning something_s_burning something_burning on_fire caught_fire catching_fire electrical_fire en_feu pris_feu prend_feu depart_de_feu',
    ),
    near(
      'smoke smoking smoulder* smolder* melt* scorch* charred flames fume fument fumee* fondu* flammes',
      ELECTRICS,
      6,
    ),
    near(
      'burning burnt burned burn_mark* blackened crackl* sizzl* fizz* overheat* brul* crame* noirci* gresill* crepit* surchauff*',
      WIRING,
      5,
    ),
    before(WIRING, 'hot warm chaud chaude chaudes chauffent', 3),
    before(WIRING, 'chauffe qui_chauffe electrique_chauffe', 0) + '(?! eau)',
    anyOf(
      'electric_shock* electrical_shock* got_a_shock got_shocked me_a_shock shocked_me shock*_from shock*_off coup*_de_jus decharge*_electrique* une_decharge choc_electrique',
    ),
    near('bare exposed live denude* a_nu', 'wires wiring live_wire exposed_wire cable cables fil fils', 1),
    // Water that reaches the electrics, and not "a switch for the water heater".
    `${before(WATER, 'on onto in into through from out_of over near around behind reach* sur dans par du pres derriere', 3)}(?: \\S+){0,2} ${anyOf(
      `socket* electrical_outlet* power_outlet* wall_outlet* light_switch* wires wiring fuse* breaker* consumer_unit
      electrical_panel electrical_box junction_box electrics ${LIGHTS}
      prise prises interrupteur* fils tableau disjoncteur* compteur_electrique`,
    )}`,
    near('wet soaked flooded underwater mouille* trempe* inonde*', WIRING, 3),
  ],
};

const PATTERNS = HAZARDS.map((hazard) => ({ hazard, pattern: new RegExp(SIGNS[hazard].join('|')) }));

/** The danger that a search or a job's description speaks of, in English or French. */
export function hazardIn(text: string): Hazard | null {
  const words = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('œ', 'oe')
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
    .replace(/hot water|eau chaude/g, 'water')
    .replace(HARMLESS, '-');
  return PATTERNS.find(({ pattern }) => pattern.test(words))?.hazard ?? null;
}
