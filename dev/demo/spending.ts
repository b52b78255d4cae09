import type { Transaction } from '@cardfold/core/rows';
import type { Accounts } from './accounts.ts';
import { expense, income, refund, transfer } from './entries.ts';
import type { Year } from './year.ts';

export function ownerEntries({ ago, monthly, habits }: Year, accounts: Accounts): Transaction[] {
  const { everyday, household, savings, dollars, wallet, gold, family, travel, lira } = accounts;
  const quarterly = (dayOfMonth: number) => monthly(dayOfMonth).filter((_day, index) => index % 3 === 0);
  return [
    ...monthly(1).flatMap((day) => [
      income(everyday, day, 2790_00, 'salary', 'Salary'),
      transfer(everyday, household, day, 1150_00),
      transfer(everyday, wallet, day, 55_00),
    ]),
    ...monthly(2).map((day) => transfer(everyday, savings, day, 450_00)),
    ...monthly(3).map((day) => expense(household, day, 1280_00, 'housing', 'Rent')),
    ...monthly(4).map((day) => expense(everyday, day, 58_00, 'transport', 'Monthly ticket')),
    ...monthly(8).map((day) => expense(travel, day, 11_99, 'bills', 'Cloud storage')),
    ...monthly(12).map((day) => expense(household, day, 94_00, 'bills', 'Electricity')),
    ...monthly(16).map((day) => expense(lira, day, 640_00, 'bills', 'Mum’s phone bill')),
    ...monthly(19).map((day) => expense(household, day, 39_99, 'bills', 'Internet')),
    ...monthly(21).map((day) => expense(gold, day, 34_90, 'health', 'Climbing gym')),
    ...quarterly(14).map((day) => income(dollars, day, 520_00, 'business', 'Illustration work')),
    ...quarterly(28).map((day) => income(savings, day, 36_42, 'interest', 'Interest')),

    ...habits(everyday, [['dining', 5, 3_20, 14_50, ['Coffee', 'Bakery', 'Lunch at work', 'Falafel']]]),
    ...habits(wallet, [['groceries', 9, 6_00, 24_00, ['Saturday market', 'Corner shop']]]),
    ...habits(family, [['groceries', 5, 18_00, 92_00, ['Weekly shop', 'Supermarket', 'Organic shop']]]),
    ...habits(gold, [
      ['dining', 8, 24_00, 78_00, ['Trattoria Sole', 'Ramen bar', 'Sunday brunch', 'Pizza night']],
      ['shopping', 13, 14_00, 120_00, ['Bookshop', 'Running shoes', 'Birthday present', 'Art supplies']],
      ['leisure', 12, 11_00, 54_00, ['Cinema', 'Concert tickets', 'Museum', 'Board game']],
      ['transport', 16, 9_00, 46_00, ['Taxi', 'Car share', 'Bike repair']],
    ]),
    ...habits(lira, [
      ['shopping', 22, 450_00, 2400_00, ['Flowers for Mum', 'Books from Kadıköy', 'Baklava']],
    ]),

    expense(travel, ago(205), 742_60, 'travel', 'Flights to New York'),
    expense(travel, ago(163), 868_00, 'travel', 'Hotel in Brooklyn'),
    expense(travel, ago(161), 96_40, 'dining', 'Dinner in Chinatown'),
    expense(gold, ago(96), 286_40, 'travel', 'Flights to İstanbul'),
    expense(lira, ago(74), 3850_00, 'dining', 'Family dinner in Şişli'),
    expense(everyday, ago(120), 240_00, 'education', 'Spanish course'),
    expense(gold, ago(140), 49_00, 'fees', 'Yearly card fee'),
    expense(gold, ago(24), 129_95, 'shopping', 'Rain jacket'),
    refund(gold, ago(15), 129_95, 'shopping', 'Rain jacket, returned'),
    expense(everyday, ago(58), 79_80, 'travel', 'Train to Hamburg'),
    refund(everyday, ago(44), 39_90, 'travel', 'Train delay refund'),
  ];
}

export const partnerEntries = (
  { monthly, habits }: Year,
  { partnerDebit, household, family }: Accounts,
): Transaction[] => [
  ...monthly(1).flatMap((day) => [
    income(partnerDebit, day, 1290_00, 'salary', 'Salary'),
    transfer(partnerDebit, household, day, 850_00),
  ]),
  ...habits(partnerDebit, [
    ['dining', 6, 4_00, 38_00, ['Canteen', 'Tea house', 'Noodles']],
    ['shopping', 15, 12_00, 140_00, ['Plants', 'Record shop', 'Clothes']],
  ]),
  ...habits(family, [
    ['groceries', 7, 12_00, 64_00, ['Supermarket', 'Greengrocer']],
    ['health', 24, 6_00, 42_00, ['Pharmacy']],
  ]),
];
