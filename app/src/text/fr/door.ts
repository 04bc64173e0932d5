import type { door as english } from '../en/door';
import type { Translation } from '../translation';

export const door: Translation<typeof english> = {
  contact: {
    title: 'Personne sur place',
    offer: 'Pas sur place ?',
    add: 'Quelqu’un d’autre ouvrira',
    named: '{{name}} ouvrira la porte',
    unnamed: 'Quelqu’un d’autre ouvrira la porte',
    past: 'Sur place',
    name: 'Son nom',
    phone: 'Son numéro de téléphone',
    hint: 'Un locataire ou un parent, par exemple. L’artisan pourra l’appeler une fois la réservation confirmée.',
    remove: 'Retirer cette personne',
    change: 'Changer la personne sur place',
  },
  link: {
    action: 'Partager un lien',
    title: 'Lien de suivi',
    shows:
      'Il indique qui vient, quand, et tout retard, sans compte. Il ne montre ni adresse, ni prix, ni message.',
    showsClient:
      'Sans compte, {{name}} peut suivre les rendez-vous, répondre à vos devis, lire vos factures et réserver à nouveau. Le lien ne montre ni adresse ni notes.',
    replace: 'Remplacer le lien',
    replaceTitle: 'Remplacer le lien ?',
    replaceMessage: 'Le lien déjà envoyé cesse aussitôt de fonctionner.',
    replaceConfirm: 'Le remplacer',
    replaced: 'L’ancien lien ne fonctionne plus.',
    offer: 'Envoyer un lien à {{name}}',
    offerHint: 'Pour suivre l’intervention sans compte',
    answersThere: '{{name}} peut lire et accepter ce devis avec son lien.',
    send: 'L’envoyer',
  },
  tell: {
    title_one: 'Prévenez votre client',
    title_other: 'Prévenez vos clients',
    why: 'Nous n’écrivons jamais à vos clients directs. Ce message part de votre téléphone, et vous pouvez d’abord le modifier.',
    to: 'Pour {{name}}',
    text: 'SMS à {{name}}',
    share: 'Partager',
    shareInstead: 'Envoyer autrement',
    cannotText: 'Cet appareil n’envoie pas de SMS. Envoyez le message autrement.',
  },
  texts: {
    visit: 'Rendez-vous avec {{tradesperson}} : {{when}}.',
    job: 'Intervention avec {{tradesperson}}.',
    hello: 'Bonjour, ici {{tradesperson}}.',
    booked: 'Votre rendez-vous est fixé au {{when}}.',
    moved: 'Votre rendez-vous est déplacé au {{when}}. Dites-moi si cela ne vous convient pas.',
    cancelled_one: 'Votre rendez-vous du {{when}} est annulé.',
    cancelled_other: 'Vos {{count}} rendez-vous à partir du {{when}} sont annulés.',
    late: 'Je suis en retard, toutes mes excuses. Je pense arriver à {{time}}.',
    onTime: 'Je pense finalement arriver comme prévu, à {{time}}.',
    onTheWay: 'Je suis en route.',
    quoted: 'Votre devis est prêt et attend votre réponse.',
    follow: 'Le suivi est ici :',
  },
};
