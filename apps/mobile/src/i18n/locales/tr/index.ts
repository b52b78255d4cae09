import accounts from './accounts.json';
import cards from './cards.json';
import categories from './categories.json';
import common from './common.json';
import drafts from './drafts.json';
import entry from './entry.json';
import exporting from './export.json';
import goals from './goals.json';
import home from './home.json';
import lock from './lock.json';
import notes from './notes.json';
import reminders from './reminders.json';
import reports from './reports.json';
import settings from './settings.json';
import sharing from './sharing.json';
import transactions from './transactions.json';
import welcome from './welcome.json';
import widget from './widget.json';

export const tr = {
  ...accounts,
  ...cards,
  ...categories,
  ...common,
  ...drafts,
  ...entry,
  ...exporting,
  ...goals,
  ...home,
  ...lock,
  ...notes,
  ...reminders,
  ...reports,
  ...settings,
  ...sharing,
  ...transactions,
  ...welcome,
  ...widget,
};
