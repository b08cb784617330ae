import path from "node:path";
import { createBundler } from "./bundle";

const bundler = await createBundler(path.join(import.meta.dirname, "dist"));
await bundler.rebuild();
await bundler.dispose();
