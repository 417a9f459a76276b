export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Calls the API directly, to arrange data and to check what the server stored. A status other than 2xx throws. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    readonly token?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  async listItems<Item>(path: string): Promise<Item[]> {
    return (await this.get<Page<Item>>(path)).items;
  }

  async findItem<Item extends { id: string }>(
    path: string,
    isMatch: (item: Item) => boolean = () => true,
  ): Promise<Item> {
    const item = (await this.listItems<Item>(path)).find(isMatch);
    if (!item) {
      throw new Error(`GET ${path} returned no matching item`);
    }
    return item;
  }

  async sendRequest<Result>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
