import type { Vocabulary } from './format';

export const carpenter: Vocabulary = {
  trade: {
    en: {
      12: `carpenter, joiner, cabinetmaker, cabinet maker, chippy, =woodworker`,
      6: `carpentry, joinery, =woodworking`,
    },
    fr: { 12: `=menuisier, =menuisière, =charpentier, =ébéniste, parqueteur`, 6: `=menuiserie, ébénisterie` },
  },
  wood: {
    en: {
      4: `mortise and tenon, tenon, dovetail, pocket hole, rabbet, dowel, table saw, circular saw, miter, mitre, wood glue,
        wood filler, wood rot`,
      3: `timber, lumber, plywood, mdf, osb, chipboard, particle board, particleboard, hardwood, softwood, woodworm,
        dry rot, wet rot, pressure treated, planer, jigsaw`,
      2: `wood, wooden, woodwork, oak, pine, cedar, maple, walnut, mahogany, teak, birch, poplar, redwood, veneer,
        melamine, plank, rot, rotten, warp, splinter, chisel, plane`,
      1: `board, nail, screw, glue, saw, router, grain, groove, notch, shim, split, sand`,
    },
    fr: {
      4: `raboter, rabotage, tenon, mortaise, tasseau, vermoulu`,
      3: `contreplaqué, mdf, osb, aggloméré, mélaminé, =planche, bois massif`,
      2: `=bois, boiserie, chêne, hêtre, sapin, noyer, placage, =pourri, =pourrie, gondole`,
      1: `gonflé, fendu, scier, clou`,
    },
  },
  doors: {
    en: {
      4: `hang a door, rehang, door frame, doorframe, door lining, jamb, prehung, pre hung, sticking door, door stick,
        door rub, door scrape, door drag, internal door, interior door, pocket door, barn door, bifold, bi fold,
        fire door, closet door, hollow core, cat flap, dog door, pet door`,
      3: `hinge, doorway`,
      2: `door, threshold, weatherstrip, weather stripping, draught, draughty, drafty, swollen, squeak, squeaky`,
      1: `stick, rub, scrape, gap, sliding`,
    },
    fr: {
      4: `bloc-porte, porte intérieure, porte coulissante, galandage, huisserie, chambranle, paumelle, chatière, dégondé,
        porte frotte, porte qui frotte`,
      3: `charnière, gond, encadrement`,
      2: `=porte, frotte, grince, grincement, courant d'air`,
      1: `coince, coulissant, ferme mal`,
    },
  },
  windows: {
    en: {
      4: `sash, window frame, window sill, windowsill, wooden window`,
      3: `casement, shutter`,
      2: `window, sill`,
    },
    fr: { 4: `porte-fenêtre, persienne`, 3: `fenêtre, =volet, =châssis`, 2: `=battant, =dormant` },
  },
  floors: {
    en: {
      4: `floorboard, floor board, subfloor, sub floor, parquet, wood floor, wooden floor, hardwood floor, laminate floor,
        engineered wood, floor sanding, sand the floor, tongue and groove`,
      3: `creak, creaky, laminate`,
      2: `=flooring, underlay, underlayment`,
      1: `floor`,
    },
    fr: {
      4: `parquet, lambourde, vitrifier, vitrification`,
      3: `=plancher, stratifié`,
      2: `latte, lame`,
      1: `craque`,
    },
  },
  stairs: {
    en: {
      4: `staircase, banister, bannister, baluster, balustrade, newel, =stringer, loft ladder, attic ladder, loft hatch`,
      3: `stair, stairway, handrail, hand rail, tread, =railing, =nosing`,
      2: `riser, spindle`,
    },
    fr: {
      4: `contremarche, main courante, escalier escamotable`,
      3: `escalier, rambarde, balustrade, garde-corps, limon`,
      2: `rampe, trappe`,
    },
  },
  storage: {
    en: {
      4: `shelf, shelves, shelving, bookshelf, bookshelves, bookcase, fitted wardrobe, fitted furniture, cabinetry`,
      3: `cupboard, cabinet, wardrobe, drawer, built in, alcove, =dresser, workbench, bed frame`,
      2: `closet, furniture, table, tabletop, desk, chair, bench, headboard, bespoke, made to measure`,
      1: `pantry, bed, storage, leg`,
    },
    fr: {
      4: `étagère, bibliothèque, =dressing, penderie, meuble sur mesure`,
      3: `placard, armoire, tiroir, =agencement`,
      2: `meuble, =rangement, sur mesure, commode, buffet, =table, tablette, chaise, banc, tête de lit`,
    },
  },
  kitchens: {
    en: {
      4: `worktop, butcher block, kitchen unit, kitchen fitter, kitchen fitting, fit a kitchen, fit a new kitchen, kitchen island`,
      2: `countertop, counter top, plinth`,
      1: `kitchen`,
    },
    fr: {
      4: `plan de travail, cuisine équipée, cuisine aménagée, poser une cuisine, =cuisiniste`,
      2: `caisson, îlot`,
      1: `=cuisine`,
    },
  },
  trim: {
    en: {
      4: `architrave, wainscot, crown molding, crown moulding, quarter round, dado, picture rail, chair rail, beadboard,
        shiplap, boxing in`,
      3: `=skirting, skirting board, baseboard, =moulding, =molding, =panelling, =paneling`,
      2: `trim, =casing, mantel, mantelpiece`,
    },
    fr: { 4: `lambris, quart de rond, claustra`, 3: `plinthe, moulure`, 2: `habillage, baguette` },
  },
  framing: {
    en: {
      4: `joist, rafter, truss, =framing, stud wall, studwork, timber frame, sill plate, top plate, bottom plate,
        ledger board, purlin, 2x4, 2x6, 2x8, 2x10, 2x12, 4x4, 6x6`,
      3: `stud, =sistering, sheathing, =furring`,
      2: `beam, frame, header, span, partition, batten, cladding, mezzanine`,
      1: `fascia, soffit, =siding, sag`,
    },
    fr: {
      4: `=charpente, solive, chevron, ossature bois, fermette, colombage`,
      3: `poutre, mezzanine, bardage`,
      1: `=combles`,
    },
  },
  outdoors: {
    en: {
      4: `=decking, pergola, fence panel, fence post, garden gate, treehouse, playhouse`,
      3: `deck, fence, gazebo, picket, trellis`,
      2: `gate, shed, carport, summerhouse, arbor`,
      1: `post`,
    },
    fr: {
      4: `terrasse en bois, terrasse bois, pergola, palissade, abri de jardin`,
      3: `portillon, cabanon, cabane, carport`,
      2: `clôture, portail, barrière, auvent`,
    },
  },
};
