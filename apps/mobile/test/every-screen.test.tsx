import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { demoHousehold } from '../../../dev/demo/household';
import { signedInApp } from './support/device';
import { everyAddress } from '../../../test/support/routes';
import { renderApp } from './support/screens';

const { accounts, edits } = demoHousehold('2027-03-10').owner;
const rows = { account: accounts };
for (const { kind, row } of edits.flat()) (rows[kind] ??= []).push(row);

test.each(everyAddress(join(__dirname, '../app'), (kind) => rows[kind] ?? [], '2027-03'))(
  'cardfold://%s opens its screen',
  async (address) => {
    await renderApp(await signedInApp(rows), address);
    const [title] = await screen.findAllByRole('heading');
    expect(title.props.children === 'Home').toBe(address === '');
    expect(screen.queryByText('Something went wrong')).toBeNull();
  },
);
