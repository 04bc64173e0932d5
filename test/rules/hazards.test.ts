import { hazardIn } from '@tradesman/contract/rules/hazards';
import { expect, test } from 'vitest';
import { emergencyNumberIn } from '../../app/src/modules/places/safety/emergency-numbers';

const CASES = {
  gas: `smell of gas; I can SMELL GAS!; gas leak; the hob is leaking gas; hissing from the gas meter
    drilled through a gas pipe; rotten egg smell near the boiler; ça sent le gaz; fuite de gaz; tuyau de gaz percé
    odeur d’œuf pourri près de la chaudière; the socket sparked and now I smell gas; smells of rotten eggs`,
  carbon_monoxide: `carbon monoxide; CO alarm going off; the new carbon monoxide alarm is beeping
    headaches whenever the heating is on; yellow flame on the boiler; le détecteur de monoxyde sonne
    maux de tête quand le poêle est allumé`,
  electrical: `burning smell; sparks; socket is sparking; sparks from the fuse box; smoke coming out of the light switch
    the plug gets very hot; melted outlet; water dripping through the light fitting; leak near the consumer unit
    I got a shock from the cooker; exposed wires; the dryer is on fire; odeur de brûlé; la prise fait des étincelles
    le tableau grésille; de l’eau coule sur le tableau électrique; prise qui chauffe; fils dénudés
    something is burning; smoke coming from the oven; socket smells of fish; outlet is warm`,
  null: `flood light; electric water heater; gas engineer; gas boiler leaking water; leaking gas boiler; no smell of gas
    fit a carbon monoxide alarm; smoke alarm wiring; Ella Sparks; need a sparky; sewer gas smell; the hob won't spark
    wood burning stove smells; switch for the water heater; bulb burnt out; no hot water; which is the hot wire
    water leaking from the washing machine outlet; poser un détecteur de fumée; prise pour chauffe-eau; chaudière gaz
    hot water smells of rotten eggs; water leaking from boiler, pilot light off; strip on fire door; mon fils a brûlé le parquet`,
};

test.each(Object.entries(CASES))('%s', (hazard, texts) => {
  expect(texts.split(/[;\n] */).filter((text) => String(hazardIn(text)) !== hazard)).toEqual([]);
});

test('each country has its own emergency number, and an unknown one has none', () => {
  const numbers = ['GB', 'FR', 'US', 'AU', 'KP', '', undefined].map(emergencyNumberIn);
  expect(numbers).toEqual(['999', '112', '911', '000', undefined, undefined, undefined]);
});
