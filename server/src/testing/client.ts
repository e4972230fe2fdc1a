export interface Answer<Body> {
  status: number;
  body: Body;
}

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** Calls the API over HTTP, as any outside program would. Paths leave out `/api`. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Gives the status and body, whatever they are. The methods below throw on a refusal. */
  async call<Body>(method: Method, path: string, body?: unknown): Promise<Answer<Body>> {
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        "content-type": "application/json",
        ...(this.token && { authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  get<Body>(path: string): Promise<Body> {
    return this.succeed("GET", path);
  }

  post<Body>(path: string, body?: unknown): Promise<Body> {
    return this.succeed("POST", path, body);
  }

  put<Body>(path: string, body?: unknown): Promise<Body> {
    return this.succeed("PUT", path, body);
  }

  patch<Body>(path: string, body?: unknown): Promise<Body> {
    return this.succeed("PATCH", path, body);
  }

  delete<Body>(path: string, body?: unknown): Promise<Body> {
    return this.succeed("DELETE", path, body);
  }

  private async succeed<Body>(method: Method, path: string, body?: unknown): Promise<Body> {
    const answer = await this.call<Body>(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
  }
}
