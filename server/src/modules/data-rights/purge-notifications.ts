import type { Translated } from '@tradesman/contract/text/language';

const en = {
  someone: { customer: 'A client', tradesperson: 'A tradesperson' },
  hasLeft: (who: string): string => `${who} has deleted their account`,
  ownJob: (when: string): string =>
    `A job that you added for them still stands, but its details will be erased ${when}. Cancel it or, if it has no quote, invoice or record of the work, edit it and choose another client.`,
  invoices: (when: string): string =>
    `Their details and the wording of the invoices between you will be erased ${when}.`,
  download: 'Download the PDFs from the app before then.',
  attached: 'The PDFs are attached, so that you can keep them whole.',
  moreFollow: 'The rest follow in another e-mail.',
};

export const PURGE_WORDING: Translated<typeof en> = {
  en,
  fr: {
    someone: { customer: 'Un client', tradesperson: 'Un artisan' },
    hasLeft: (who) => `${who} a supprimé son compte`,
    ownJob: (when) =>
      `Une intervention que vous avez ajoutée pour ce client est maintenue, mais ses détails seront effacés ${when}. Annulez-la ou, si elle n’a ni devis, ni facture, ni compte rendu, modifiez-la en choisissant un autre client.`,
    invoices: (when) => `Ses coordonnées et les libellés de vos factures en commun seront effacés ${when}.`,
    download: 'Téléchargez les PDF dans l’application d’ici là.',
    attached: 'Les PDF sont joints, pour que vous puissiez les conserver intacts.',
    moreFollow: 'La suite arrive dans un autre e-mail.',
  },
};
