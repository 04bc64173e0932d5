import * as z from 'zod';
import { MAX_SKILL_LENGTH, MAX_SKILLS, profileInput } from '../api/tradespeople';
import { fault } from './field-faults';

/** A list of skills as people type it, with commas or on lines of their own. */
export const typedSkills = z
  .string()
  .transform((typed) =>
    typed
      .split(/[,;\n]/)
      .map((skill) => skill.trim())
      .filter(Boolean),
  )
  .refine(
    (skills) => profileInput.shape.skills.safeParse(skills).success,
    fault({
      en: `List up to ${MAX_SKILLS} skills of up to ${MAX_SKILL_LENGTH} characters, with commas between them.`,
      fr: `Indiquez jusqu’à ${MAX_SKILLS} compétences de ${MAX_SKILL_LENGTH} caractères au plus, séparées par des virgules.`,
    }),
  );
