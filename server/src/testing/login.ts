import type { SignedIn } from "@paddlerack/core/accounts/session";
import { digest, newSecret } from "../platform/secrets";
import { ApiClient } from "./client";

export const TEST_PASSWORD = "third shot drop";

export interface PageAnswer {
  status: number;
  text: string;
  location: string | null;
}

export async function postForm(
  url: string,
  fields: Record<string, string>,
  headers: Record<string, string> = {},
): Promise<PageAnswer> {
  const body = new URLSearchParams(fields);
  const response = await fetch(url, { method: "POST", body, headers, redirect: "manual" });
  const location = response.headers.get("location");
  return { status: response.status, text: await response.text(), location };
}

/** Goes through the login page as a browser does. */
export class LoginVisit {
  readonly codeVerifier = newSecret();

  constructor(
    private readonly url: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  pageUrl(query: Record<string, string>): string {
    const request = { redirect_uri: "/sign-in", code_challenge: digest(this.codeVerifier) };
    return `${this.url}/login?${new URLSearchParams({ ...request, ...query })}`;
  }

  submit(mode: string, email: string, password = TEST_PASSWORD): Promise<PageAnswer> {
    return postForm(this.pageUrl({ mode }), { email, password }, this.headers);
  }

  async code(mode: string, email: string, password?: string): Promise<string> {
    const { status, location } = await this.submit(mode, email, password);
    const code = location && new URL(location, this.url).searchParams.get("code");
    if (!code) throw new Error(`The login page answered ${status}`);
    return code;
  }

  async finish(mode: string, email: string, password?: string): Promise<SignedIn> {
    const proof = { code: await this.code(mode, email, password), codeVerifier: this.codeVerifier };
    return new ApiClient(this.url).post("/auth/session", proof);
  }
}
