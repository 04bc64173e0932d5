import type { Vocabulary } from './format';

export const painter: Vocabulary = {
  trade: {
    en: { 12: `painter, =decorator` },
    fr: { 12: `peintre, =décorateur, =décoratrice` },
  },
  painting: {
    en: {
      6: `paint, repaint, respray, paintwork, redecorate, =decorate, =decorating, whitewash, limewash`,
      4: `primer, undercoat, emulsion, eggshell, gloss, semigloss, topcoat, top coat, first coat, second coat, fresh coat,
        mist coat, paintbrush, overspray, airless, alkyd, feature wall, accent wall, dulux, farrow, kilz, zinsser, behr,
        sherwin, unpainted`,
      3: `=painted, prime, =roller, satin, satinwood, sheen, latex, oil based, water based, cutting in, brush mark,
        masking tape, magnolia`,
      2: `colour, color, coat, matt, matte, enamel, acrylic, brush, tint, freshen, glossy`,
      1: `wall, ceiling, spray, finish, refresh`,
    },
    fr: {
      6: `peinture, peindre, repeindre, repeint, peignez, repeignez`,
      4: `sous-couche, glycéro, pinceau, badigeon, coup de blanc, coup de frais, monocouche`,
      3: `=peint, =peinte, rafraîchir, rafraîchissement, apprêt, satiné`,
      2: `couleur, couche, rouleau, acrylique, teinte, décoration, déco, blanchir, =mat, plafond`,
      1: `=mur, blanc`,
    },
  },
  wallpaper: {
    en: {
      6: `wallpaper, wall paper, =papering, repaper`,
      4: `lining paper, woodchip, anaglypta, wallcovering, mural, stencil`,
    },
    fr: {
      6: `papier peint, tapisser, détapisser, retapisser`,
      4: `tapisserie, toile de verre, fibre de verre, intissé, revêtement mural, fresque, pochoir`,
    },
  },
  touchingUp: {
    en: {
      4: `touch up, touchup, water stain, ceiling stain, stain on the ceiling, stain on the wall, stained ceiling, nicotine,
        popcorn ceiling, orange peel`,
      3: `peel, flake, flaky, scuff, spackle, graffiti, polyfilla, nail hole, crayon, scribble, felt tip, marker pen, =yellowing, =yellowed`,
      2: `drew, drawn on, blister, texture, streak, blotchy, patchy, =mould, =mold, mouldy, moldy, mildew, joint compound, fill holes`,
      1: `bubble, chip, fade, filler, patch, caulk, drywall, mark, scratch, discoloured, discolored, sand`,
    },
    fr: {
      4: `retouche, écaille, auréole, tache au plafond, enduit de lissage, ratissage`,
      3: `cloque, =jauni, =jaunie, graffiti, gribouillage, reboucher, rebouchage, lessivage, lessiver`,
      2: `tache, dessiné, feutre, moisissure, =moisi, =moisie, décolle, lisser, enduit, enduire, =tag`,
      1: `poncer, ponçage, trace, rayure`,
    },
  },
  varnish: {
    en: {
      6: `varnish, revarnish, restain, =staining`,
      4: `lacquer, shellac, wood stain, woodstain`,
      3: `stain, polyurethane, thinner, white spirit, mineral spirits, turpentine`,
      2: `refinish, stripper, linseed`,
    },
    fr: {
      6: `vernir, revernir, lasure, lasurer, laquer`,
      4: `=vernis, laque, céruse`,
      3: `décaper, décapage, patine`,
    },
  },
};
