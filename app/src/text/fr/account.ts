import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {
  title: 'Compte',
  saved: 'Enregistré',
  fields: {
    email: 'E-mail',
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    newPasswordHint: 'Au moins 8 caractères. Quelques mots sans rapport font l’affaire.',
    name: 'Nom',
    nameHint: {
      customer: 'Prénom, puis nom. Vos avis n’affichent que le prénom et une initiale.',
      tradesperson: 'Le vôtre ou celui de votre entreprise, tel que les clients le verront.',
    },
    phone: 'Numéro de téléphone',
    phoneHint: 'Facultatif. Communiqué à l’autre partie une fois la réservation confirmée.',
  },
  signInFirst: {
    bookings: {
      title: 'Vos réservations seront ici',
      detail: 'Avec un compte, vous suivez chaque intervention jusqu’au bout.',
    },
    inbox: {
      title: 'Vos notifications seront ici',
      detail: 'Avec un compte, vous recevez confirmations, rappels et messages.',
    },
    account: {
      title: 'Vous naviguez sans compte',
      detail: 'Il n’en faut un que pour réserver, ou pour recevoir des réservations en tant qu’artisan.',
    },
    link: { title: 'Connectez-vous pour voir cette page', detail: 'Elle s’ouvrira dès votre connexion.' },
  },
  waitingRequest: {
    sentNext: 'Plus qu’une étape. Votre demande partira dès votre connexion.',
    kept: 'Nous avons gardé votre demande. Vous pourrez la relire et l’envoyer après votre connexion.',
    discard: 'Abandonner cette demande',
  },
  signUp: {
    title: 'Créer un compte',
    role: 'Je suis',
    customer: 'Client',
    customerHint: 'J’ai des travaux à confier',
    tradesperson: 'Artisan',
    tradespersonHint: 'Je veux recevoir des réservations',
    submit: 'S’inscrire',
    haveAccount: 'J’ai déjà un compte',
    consent: 'En vous inscrivant, vous acceptez les conditions d’utilisation.',
  },
  signIn: {
    title: 'Se connecter',
    forgot: 'Mot de passe oublié ?',
    toReport: 'Il faut un compte pour signaler ou bloquer.',
    unreachable: 'Connexion impossible pour le moment, réessayez',
  },
  reset: {
    title: 'Réinitialiser le mot de passe',
    intro: 'Nous vous enverrons un code par e-mail pour choisir un nouveau mot de passe.',
    send: 'Envoyer le code',
    haveCode: 'J’ai déjà un code',
    enterCode: 'Saisir le code reçu',
    sent: 'Si un compte existe pour {{email}}, un code vient d’y être envoyé. Il est valable {{minutes}} minutes.',
    code: 'Code à 8 chiffres',
    whyProof:
      'Cette adresse e-mail n’a jamais été confirmée. Il nous faut une autre information pour vérifier que le compte est à vous.',
    proof: 'Téléphone ou adresse postale',
    proofHint:
      'Le numéro de téléphone du compte, ou le numéro et la rue d’une adresse enregistrée ou réservée.',
    submit: 'Valider et se connecter',
    sendAgain: 'Envoyer un nouveau code',
    sentAgain: 'Un nouveau code vient d’être envoyé. Il remplace le précédent.',
  },
  profile: {
    setupTitle: 'Complétez votre profil',
    setupIntro: 'Renseignez-le une fois, et chaque réservation se fera en quelques gestes.',
    skip: 'Plus tard',
    edit: 'Modifier le profil',
  },
  addresses: {
    title: 'Adresses enregistrées',
    none: 'Aucune adresse enregistrée',
    noneHint: 'Enregistrez-en une pour chercher et réserver sans la ressaisir.',
    add: 'Ajouter une adresse',
    edit: 'Modifier l’adresse',
    address: 'Adresse',
    label: 'Libellé',
    labelHint: 'Facultatif. Par exemple Domicile ou Bureau.',
    home: 'Domicile',
    flat: 'Appartement ou étage',
    accessNotes: 'Consignes d’accès',
    accessNotesHint:
      'Digicode, sonnette ou stationnement. L’artisan les voit une fois la réservation confirmée.',
    default: 'Par défaut',
    makeDefault: 'Utiliser comme adresse par défaut',
    removeQuestion: 'Supprimer cette adresse ?',
    removeEffect: 'Les réservations déjà faites à cette adresse ne changent pas.',
  },
  notifications: {
    label: 'Alertes et rappels',
    hint: 'Le suivi de vos réservations arrive toujours dans Notifications.',
  },
  signingIn: 'Connexion',
  password: {
    change: 'Changer de mot de passe',
    effect:
      'Vos autres appareils seront déconnectés, et les liens de suivi que vous avez partagés seront désactivés.',
    endsFeed:
      'Votre abonnement à l’agenda s’arrêtera aussi. Créez ensuite un autre lien pour garder votre agenda à jour.',
    changed: 'Mot de passe modifié',
  },
  email: {
    change: 'Changer d’e-mail',
    use: 'Il sert à vous connecter et à recevoir codes et alertes. Aucun autre utilisateur ne le voit.',
    title: 'Votre adresse e-mail',
    unconfirmed: 'Confirmez votre e-mail',
    disowned: 'Corrigez votre e-mail',
    later: 'Masquer ce rappel',
    isConfirmed: 'L’adresse {{email}} est confirmée.',
    isUnconfirmed: 'L’adresse {{email}} n’est pas encore confirmée',
    isDisowned:
      'La personne qui lit {{email}} indique que ce compte n’est pas le sien. Sans correction, vous ne recevez aucun e-mail et ne pouvez pas réinitialiser votre mot de passe.',
    whyConfirm:
      'Ouvrez le lien envoyé par e-mail pour recevoir toutes vos alertes en détail. En cas de faute de frappe, corrigez l’adresse ci-dessous.',
    sendLink: 'M’envoyer le lien',
    linkSent: 'Un lien de confirmation vient d’être envoyé à {{email}}.',
  },
  confirmation: {
    signInFirst:
      'Pour confirmer votre adresse e-mail, connectez-vous afin de montrer que le compte est à vous.',
    done: 'Votre e-mail est confirmé',
    doneDetail: 'Vos alertes et vos codes arrivent à {{email}}.',
    refused: 'Ce lien ne concerne pas ce compte',
    refusedDetail:
      'Vous utilisez le compte {{email}}. Le lien concerne un autre compte, ou une ancienne adresse.',
    otherAccount: 'Changer de compte',
    continue: 'Ouvrir l’application',
  },
  about: {
    title: 'Vos données et ce service',
    export: 'Exporter mes données',
    exporting: 'Préparation du fichier…',
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    contact: 'Nous contacter',
  },
  suspended: 'Votre compte est suspendu',
  signOut: 'Se déconnecter',
  deletion: {
    title: 'Supprimer le compte',
    question: 'Supprimer votre compte ?',
    effect: {
      customer:
        'Vos réservations à venir seront annulées, ainsi que toute intervention déjà commencée. Tous vos appareils seront déconnectés et vos avis seront signés « Ancien client ». Vos données personnelles seront effacées sous 30 jours. Cette action est définitive.',
      tradesperson:
        'Vos réservations à venir seront annulées, ainsi que toute intervention déjà commencée. Tous vos appareils seront déconnectés et votre profil disparaîtra des recherches. Vos données personnelles seront effacées sous 30 jours. Cette action est définitive.',
    },
    eraseReviews: 'Effacer aussi le texte de mes avis',
    confirm: 'Supprimer mon compte',
    keep: 'Garder mon compte',
    signInFirst: 'Pour supprimer votre compte Tradesman Booking, connectez-vous d’abord.',
    signedInAs: 'Compte connecté : {{email}}',
    done: 'Votre compte est supprimé',
    doneDetail: 'Vos données personnelles seront effacées sous 30 jours.',
  },
};
