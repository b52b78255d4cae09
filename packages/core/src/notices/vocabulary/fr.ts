import type { Vocabulary } from './topics.ts';

export const fr: Vocabulary = {
  secret: `mots? de passe, motdepasse, mdp, cryptogramme, phrase secrète, à usage unique,
    (clé|clef|numéro|jeton) (de |d')(sécurité|vérification|validation|accès|activation|authentification|connexion),
    (clé|numéro|mot) (secret|secrète|confidentiel*)`,
  lookAlike: 'codes? barres?, code qr, flashcode',
  secrecy: `ne ~ (communiqu|partag|divulgu|transmet|donne|révél|dévoil)*, (à|avec) personne, garde* ~ (secret*|confidentiel*|pour (vous|toi))`,
  entering:
    'saisis, saisir, saisissez, saisissant, tape[zr]?, entre[zr], renseigne[zr]?, recopie[zr]?, indique[zr], introduisez',
  verifying: `valide[zr]?, validation, valable, confirme[zr], vérifi*, authentifi*, autoriser, active[zr], finaliser, utilise[zr],
    entre, expire, provisoire, temporaire, connexion, connecter, chiffres, voici, confidentiel*`,

  card: 'carte, cb, carte (bancaire|bleue|virtuelle|de crédit|de débit), visa premier',
  account: 'compte, cpte?, livret',
  number: 'n°, numéro',
  endsIn: '(se )?(terminant|termine|finissant) (par|en), terminée par, carte fin',
  reference: 'réf.?, référence, commande, facture, contrat, dossier, mandat, chèque, magasin, agence',
  phone: '(appelez|appelle|contactez|composez) le, (appelez|contactez|opposition) ~ au, tél.?',
  month:
    'janv(ier)?, févr?(ier)?, mars, avr(il)?, juin, juil(let)?, août, septembre, octobre, novembre, décembre',

  amount: 'montant, après',
  balance: 'solde, disponible, dispo.?, plafond, reste, restant, encours',
  balanceAfter: 'disponibles?, restants?, par mois, mois, chacune?',
  extra: 'frais, commission, pourboire, taux, arrondi, dont',
  each: '(fois|mensualités|échéances|versements|paiements) de, (première|1re|1ère) (échéance|mensualité)',
  instalments: '# (fois|mensualités|échéances|versements|paiements), en # ?x, sur # mois',

  refund: 'rembours*, recrédit*, avoir de, un avoir, rétrocession, restitu*, retour, extourne',
  cancelled: 'annul*',
  toReader: `(t'a|vous a) (envoyé|versé|viré|payé|transféré|fait), en (votre|ta) faveur, (avez|as) reçu, entrant,
    (virement|paiement|argent) ~ reçus?, crédité*`,
  fromReader: 'a (bien )?reçu (votre|ton|vos|tes), sortant',
  income:
    "reçue?s?, réception, crédit de, salaire, intérêts, dépôt, déposés?, versés?, versement, arrivés?, encaiss*, remise de chèque, r?entrée d'argent, ajoutés?",
  expense: `achat, dépensée?s?, payée?s?, réglée?s?, débit, débitée?s?, prélèvement, prélevée?s?, prlv, retrait, retirés?, envoyée?s?,
    émis, facturés?, utilisée, frais, cotisation`,
  movement: 'paiement, virement, vir, virés?, règlement, opération, transfert, transférés?, mouvement',
  noParty: 'retrait, retirés?, distributeur, dab, espèces, intérêts, salaire, frais, cotisation, dépôt',

  footer:
    "si (vous|tu|ce), (ce n'est |ce n'était )?pas (vous|toi), (vous n'êtes |tu n'es )?pas à l'origine, en cas, (vous|tu) ne (le |la )?reconnais*",
  declined: `refus*, rejet*, échec, échoué*, impossible, insuffisant*, bloquée?s?, n'(a|ont|avons|est) (pas|pu), tentative, impayé*,
    non (abouti|autorisé|effectué|exécuté|accepté)*, décliné*, masqué`,
  request: `validez, valider, confirme[zr], (valide|confirme) (ton|ta|le|la), autorisez, approuve[zr], validation, attend, demande,
    réclame, requise?, (dois|devez|doit), (est ce|êtes vous) ~ (vous|toi|l'origine), authentifiez`,
  notNow: `sera, seront, serez, seras, aura, va, prélèver*, débiter*, demain, à venir, prévue?s?, programmée?s?, prochaine?, rappel, relevé,
    dans # jours, ce mois, cette semaine, (mois|semaine) derni*, à (payer|régler), pensez, bilan, récap*, seuil, modifié, mis en place`,
  advert: `offerte?s?, offres?, profite*, gagne[zr]?, jusqu'à, parraine[zr]?, découvre*, économise*, bénéficie*, réduction, recevez, reçois,
    obtenez, gratuit*, à partir de, souscri*, invite[zr]?, empruntez, payez`,

  at: 'chez, auprès de, commerçant, marchand, bénéficiaire, émetteur, créancier, de la part de, en faveur de, enseigne',
  toOrFrom: 'à, au, de, par, vers, pour, sur',
  notParty: 'bonjour, cher, chère, (avec|sur) (votre|ta|ton), carte, livret',
  joiner: 'de, du, des, la, le, les, et, aux?',
  bank: 'banque, caisse, société générale, bnp*, lcl, cic, bourso*, fortuneo, lydia, nickel, qonto, sumeria, desjardins',
  prose: `vous, votre, vos, tu, ton, ta, tes, te, t'a, il, nous, une?, ce, cette, avez, ont, est, été, avec, en, dans, depuis, après,
    nouveau, nouvel(le)?, aujourd'hui, hier, bonjour, merci, bien, montant, d'une?, effectuée?s?, acceptée?, réalisée?,
    validée?, confirmée?, autorisée?, exécutée?, réussie?, sans contact, en ligne, instantané, alerte, venez, viens, vient, argent,
    l'achat, l'opération, abonnement, bonne nouvelle, c'est, motif, courant, permanent`,
};
