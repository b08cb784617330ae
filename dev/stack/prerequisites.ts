import { createServer } from "node:net";
import { execa } from "execa";
import { SetupError } from "./lifecycle";

export async function requireProgram(command: string, args: string[], advice: string) {
  const { failed } = await execa(command, args, { reject: false });
  if (failed) throw new SetupError(`\`${command}\` was not found on your PATH: ${advice}.`);
}

const isFree = (host: string, port: number) =>
  new Promise<boolean>((resolve) => {
    const server = createServer().once("error", () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });

export async function requireFreePorts(host: string, ports: Record<string, number>) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isFree(host, port)) continue;
    throw new SetupError(
      `Port ${port} (${name}) is in use: stop whatever holds it, then try again.`,
    );
  }
}
