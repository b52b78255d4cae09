import type { PullAnswer, PushAnswer, VerifyAnswer } from '@cardfold/core/protocol';
import { put, type Change, type Kind, type RowOf, type User } from '@cardfold/core/rows';

export interface Answer<Body> {
  status: number;
  body: Body;
  headers: Headers;
}

/** Speaks to a backend as a device would. The demo household and the tests are both made with it. */
export class ApiClient {
  constructor(
    readonly url: string,
    protected readonly headers: Record<string, string> = {},
  ) {}

  /** Resolves whatever the status. */
  async request<Body>(method: string, path: string, body?: unknown): Promise<Answer<Body>> {
    const response = await fetch(this.url + path, {
      method,
      headers: { ...this.headers, ...(body !== undefined && { 'Content-Type': 'application/json' }) },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: JSON.parse(text || 'null') as Body };
  }

  /** Resolves to the body, and throws on a refusal. */
  async call<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.request<Body>(method, path, body);
    if (answer.status >= 400)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  async signIn(email: string, inbox: { codeFor(email: string): string }): Promise<UserClient> {
    await this.call('POST', '/auth/request-code', { email });
    const answer = await this.call<VerifyAnswer>('POST', '/auth/verify', {
      email,
      code: inbox.codeFor(email),
    });
    return new UserClient(this.url, this.headers, answer.token, answer.user);
  }
}

export class UserClient extends ApiClient {
  private lastStamp: number;

  constructor(
    url: string,
    headers: Record<string, string>,
    readonly token: string,
    readonly user: User,
  ) {
    super(url, { ...headers, Authorization: `Bearer ${token}` });
    this.lastStamp = Date.parse(user.updatedAt);
  }

  get id() {
    return this.user.id;
  }

  get email() {
    return this.user.email ?? '';
  }

  /** Sends the groups exactly as they are. */
  push(...groups: Change[][]): Promise<Answer<PushAnswer>> {
    return this.request('POST', '/sync', { groups });
  }

  /** Stamps the groups as new edits, and throws unless every one is taken. */
  async save(...groups: Change[][]): Promise<void> {
    this.lastStamp = Math.max(Date.now(), this.lastStamp + 1);
    const updatedAt = new Date(this.lastStamp).toISOString();
    const { rejected, superseded } = await this.call<PushAnswer>('POST', '/sync', {
      groups: groups.map((group) => group.map(({ kind, row }) => put(kind, { ...row, updatedAt }))),
    });
    if (rejected.length + superseded.length > 0) {
      throw new Error(`The backend did not take every group: ${JSON.stringify({ rejected, superseded })}`);
    }
  }

  /** Every page after the cursor, as one answer. */
  async pull(since?: string): Promise<PullAnswer> {
    const page = await this.call<PullAnswer>(
      'GET',
      since ? `/sync?since=${encodeURIComponent(since)}` : '/sync',
    );
    if (!page.more) return page;
    const rest = await this.pull(page.cursor);
    return { ...rest, changes: page.changes.concat(rest.changes), gone: page.gone.concat(rest.gone) };
  }

  /** The live rows of one kind that this user can see. */
  async rows<K extends Kind>(kind: K): Promise<RowOf<K>[]> {
    const { changes } = await this.pull();
    return changes
      .filter((change) => change.kind === kind && !change.row.deleted)
      .map(({ row }) => row as RowOf<K>);
  }

  finishSetup(choices: Partial<Pick<User, 'mainCurrency' | 'language'>> = {}): Promise<void> {
    return this.save([put('user', { ...this.user, mainCurrency: 'EUR', ...choices, setupDone: true })]);
  }
}
