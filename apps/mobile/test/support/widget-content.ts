const total = ['Total balance', '€5,070.85'];
const net = ['March net', '+€2,000.70'];
const reminders = ['Internet', 'Today', '€39.90', 'Fitness', 'Tomorrow', '€45.00'];
const updated = expect.stringMatching(/^Updated 12:00/);
const links = (...paths) => ['', ...paths].map((path) => `cardfold://${path}`);

/** What both platforms must show of the `usual` sample in English, in reading order. */
export const USUAL_CONTENT = {
  small: { texts: [...total, ...net, updated], links: links() },
  medium: {
    texts: [...total, ...net, ...reminders, updated],
    links: links('reminders/2027-03-10', 'reminders/2027-03-11', 'entry'),
  },
  large: {
    texts: [
      ...total,
      ...['Income', '€3,200.00', 'Spending', '€1,199.30'],
      ...net,
      ...reminders,
      ...['Mastercard', '€1,613.10 available', 'Due Mar 25 · €386.90'],
      ...['Visa', '€1,859.80 available', 'Due Mar 15 · €1,140.20'],
      updated,
    ],
    links: links(
      'entry',
      'reminders/2027-03-10',
      'reminders/2027-03-11',
      'accounts/Mastercard',
      'accounts/Visa',
    ),
  },
};
