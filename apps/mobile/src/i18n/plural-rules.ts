// Hermes has no Intl.PluralRules, without which Russian plurals come out wrong.
import 'intl-pluralrules';
