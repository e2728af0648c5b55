import { cp, readFile, rm } from "node:fs/promises";
import { build } from "esbuild";

const { dependencies } = JSON.parse(await readFile("package.json", "utf8"));

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: ["src/index.ts", "src/cli.ts", "src/document_worker.ts"],
  outdir: "dist",
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // Workspace packages are TypeScript source, so only they are bundled.
  external: Object.keys(dependencies).filter(
    name => !name.startsWith("@chancery/")
  )
});
await cp("src/db/migrations", "dist/db/migrations", { recursive: true });
