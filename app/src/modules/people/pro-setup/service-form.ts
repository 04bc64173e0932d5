import { serviceInput, type Service } from '@tradesman/contract/api/tradespeople';
import { moneyFormat } from '@tradesman/contract/rules/money';
import { faultsFrom } from '@tradesman/contract/text/field-faults';
import type { Language } from '@tradesman/contract/text/language';
import { readPrice, type PriceReading } from '@tradesman/contract/text/typed-price';
import * as z from 'zod';

const typedService = serviceInput.required().extend({ priceFrom: z.string() });
type TypedService = z.output<typeof typedService>;

export function priceAsTyped(
  saved: Pick<Service, 'priceFrom' | 'currency'> | undefined,
  language: Language,
): string {
  const plain = { style: 'decimal', useGrouping: false } as const;
  return saved?.priceFrom?.toLocaleString(language, { ...moneyFormat(saved.currency), ...plain }) ?? '';
}

/** Reads the price in the chosen currency. One that was not touched stays exactly as it was saved. */
export function serviceForm(
  saved: Service | undefined,
  language: Language,
): z.ZodType<z.output<typeof serviceInput>, TypedService> {
  function priceIn({ priceFrom, currency }: TypedService): PriceReading {
    const untouched = currency === saved?.currency && priceFrom === priceAsTyped(saved, language);
    return untouched ? { amount: saved.priceFrom } : readPrice(priceFrom, currency, language);
  }

  return typedService
    .superRefine(faultsFrom((typed) => ({ priceFrom: priceIn(typed).fault })))
    .transform((typed) => ({ ...typed, priceFrom: priceIn(typed).amount }));
}
