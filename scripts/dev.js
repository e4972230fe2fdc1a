// The server under a watcher and Metro with fast refresh, behind one address, because the web app
// expects its API on its own origin.
import { createServer } from "node:http";
import concurrently from "concurrently";
import getPort from "get-port";
import { createProxyServer } from "http-proxy-3";
import { EXPO_ENVIRONMENT } from "./run.js";

const SERVER_PATHS = /^\/(api|auth|socket\.io|\.well-known)\//;
const { PORT = "3000", HOST = "127.0.0.1" } = process.env;
const [serverPort, metroPort] = [await getPort(), await getPort({ port: 8081 })];

const proxy = createProxyServer({ xfwd: true }).on("error", (_error, _request, client) => {
  client.destroy();
});
const route = ({ url }) => ({
  target: SERVER_PATHS.test(url)
    ? `http://127.0.0.1:${serverPort}`
    : `http://localhost:${metroPort}`,
});
createServer((request, response) => proxy.web(request, response, route(request)))
  .on("upgrade", (request, socket, head) => proxy.ws(request, socket, head, route(request)))
  .listen(Number(PORT), HOST, () => console.log(`Open http://${HOST}:${PORT}`));

const metroHost = HOST === "127.0.0.1" ? "localhost" : "lan";
const { result } = concurrently(
  [
    {
      name: "server",
      command: "tsx watch --clear-screen=false server/src/cli/main.ts serve",
      env: { HOST: "127.0.0.1", PORT: String(serverPort) },
    },
    {
      name: "app",
      cwd: "mobile",
      command: `expo start --host ${metroHost} --port ${metroPort}`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ["failure", "success"] },
);
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
