import { sql } from 'kysely';
import { deleteRows, type EraseStep } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Tables } from '../../db/schema';
import type { Exporter, Feature, PersonalData } from '../../feature';

export interface PersonalTable {
  name: string;
  export: Exporter;
  erase: EraseStep[];
}

/** What the features declare, with the short forms spelled out. */
export function personalTables(features: Feature[]): PersonalTable[] {
  return features
    .flatMap((feature) => Object.entries<PersonalData | 'none'>(feature.personalData ?? {}))
    .flatMap(([name, data]) => (data === 'none' ? [] : spellOut(name as keyof Tables, data)));
}

function spellOut(name: keyof Tables, data: PersonalData): PersonalTable {
  if ('erase' in data) return { name, ...data };

  const { ownedBy, export: exported, ...order } = data;
  // The declaration's type has checked these columns against its table.
  const erase = [deleteRows(name, ownedBy as never[])];
  if (typeof exported === 'function') return { name, export: exported, erase };

  const exportColumns: Exporter = (db, userId) => {
    const rows = db.selectFrom(name).select(exported as never[]);
    const owned = ownedBy.map((column) => rows.where(sql.ref(column), '=', userId));
    return rowsInPages(owned, order);
  };
  return { name, export: exportColumns, erase };
}
