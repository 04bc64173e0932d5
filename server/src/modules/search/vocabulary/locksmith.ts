import type { Vocabulary } from './format';

export const locksmith: Vocabulary = {
  trade: {
    en: { 12: `locksmith, lock smith` },
    fr: { 12: `=serrurier, =serrurière`, 6: `=serrurerie` },
  },
  lockouts: {
    en: {
      6: `locked out, locked in, locked inside, keys inside, can't get in, can't get into, cannot get in, can't get back in`,
      4: `lockout, unlock, shut out, slammed shut, door slammed, gain entry, open a door, stuck outside, lock picking`,
      3: `door won't open, door jammed, jammed door, door opening`,
    },
    fr: {
      6: `porte claquée, claqué la porte, porte s'est claquée, ouverture de porte, enfermé dehors, bloqué dehors,
        coincé dehors, clé à l'intérieur`,
      4: `enfermé, déverrouiller, porte bloquée, ouvrir la porte, rentrer chez moi, entrer chez moi, crocheter, embarré`,
      2: `claqué, ouvre plus, ouvre pas`,
    },
  },
  locks: {
    en: {
      4: `lock, deadbolt, dead bolt, deadlock, padlock, lockset, night latch, nightlatch, euro cylinder, multipoint,
        mortice lock, mortise lock, keyhole, keyway, thumbturn, thumb turn, strike plate, striker plate, smart lock,
        keyless, yale, chubb, schlage, kwikset, weiser, lockable`,
      3: `latch, door handle, doorknob, door knob, keypad, tumbler, hasp, door closer`,
      2: `door, cylinder, barrel, combination, escutcheon`,
      1: `bolt, knob, handle, jam, upvc, strike, lever, mailbox, letterbox`,
    },
    fr: {
      4: `=serrure, verrou, verrouiller, verrouillage, cadenas, barillet, =pêne, =gâche, multipoints, loquet, targette,
        crémone, fichet, vachette`,
      3: `cylindre, poignée de porte, clenche, ferme-porte, rideau métallique, 3 points, trois points`,
      2: `=porte, poignée, boîte aux lettres, canon`,
      1: `bloqué, digicode, badge`,
    },
  },
  keys: {
    en: { 6: `rekey, re key`, 4: `key`, 2: `fob` },
    fr: { 4: `=clé, =clef, =clée, trousseau` },
  },
  security: {
    en: {
      4: `burglary, burgled, burglarized, break in, broken into, broke in, forced entry, kicked in, security door,
        door chain, peephole, spyhole, door viewer, panic bar, security check, gun safe, wall safe, open a safe,
        safe opening, lockbox, =safes`,
      3: `burglar, board up, intruder`,
      2: `=security, stolen, thief, theft`,
      1: `safe, secure, forced`,
    },
    fr: {
      4: `cambriolage, cambriolé, cambrioleur, effraction, porte blindée, blindage, =blinder, coffre-fort, judas,
        œilleton, entrebâilleur, porte forcée, porte fracturée`,
      2: `sécuriser, sécurisation, fracturé, forcé, =volé, =volée, =vol, coffre`,
      1: `sécurité`,
    },
  },
};
