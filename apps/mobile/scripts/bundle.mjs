// Builds and checks everything in a release that needs no Android or iOS SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

const PLATFORMS = ["android", "ios"];
const SINGLE_COPY_PACKAGES = [
  "react",
  "react-native",
  "react-native-nitro-modules"
];
const HERMES_BINARIES = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe"
};

const appDirectory = path.resolve(import.meta.dirname, "..");
const rootDirectory = path.resolve(appDirectory, "../..");
const modulesDirectory = path.join(rootDirectory, "node_modules");
const outputDirectory = path.join(appDirectory, "dist");

function runReactNative(...commandArguments) {
  return execFileSync(
    process.execPath,
    [path.join(modulesDirectory, "react-native/cli.js"), ...commandArguments],
    { cwd: appDirectory, encoding: "utf8" }
  );
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function checkSingleCopies() {
  const { packages } = readJson(path.join(rootDirectory, "package-lock.json"));
  for (const name of SINGLE_COPY_PACKAGES) {
    const rootCopy = `node_modules/${name}`;
    const copies = Object.keys(packages).filter(key => key.endsWith(rootCopy));
    assert.deepEqual(
      copies,
      [rootCopy],
      `Expected only ${rootCopy}, found: ${copies}`
    );
  }
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative("config"));
  const libraries = Object.values(dependencies).filter(
    ({ name }) => !name.startsWith("@react-native-firebase/")
  );
  assert.notEqual(libraries.length, 0, "Autolinking found no native library");
  for (const platform of PLATFORMS) {
    assert.ok(project[platform], `Autolinking found no ${platform} project`);
    for (const { name, platforms } of libraries) {
      assert.ok(platforms[platform], `${name} is not linked for ${platform}`);
    }
  }
  console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
}

function checkReleaseModules(sourceMapPath) {
  const developmentModules = readJson(sourceMapPath).sources.filter(source => {
    const segments = path.relative(rootDirectory, source).split(path.sep);
    return (
      !segments.includes("node_modules") &&
      segments.some(segment => ["dev", "test", "bench"].includes(segment))
    );
  });
  assert.deepEqual(
    developmentModules,
    [],
    `Release bundle includes: ${developmentModules}`
  );
}

function buildReleaseBundle(platform) {
  const [bundlePath, sourceMapPath, bytecodePath] = ["js", "js.map", "hbc"].map(
    extension => path.join(outputDirectory, `${platform}.${extension}`)
  );
  runReactNative(
    "bundle",
    `--platform=${platform}`,
    "--dev=false",
    // Gradle and Xcode do not minify for Hermes either.
    "--minify=false",
    // Metro defaults to one worker on two cores.
    `--max-workers=${availableParallelism()}`,
    "--entry-file=index.js",
    `--assets-dest=${path.join(outputDirectory, platform)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`
  );
  checkReleaseModules(sourceMapPath);
  execFileSync(
    path.join(
      modulesDirectory,
      "hermes-compiler/hermesc",
      HERMES_BINARIES[process.platform]
    ),
    // The optimizer would add time and reject nothing.
    ["-O0", "-w", "-emit-binary", "-out", bytecodePath, bundlePath]
  );
  console.log(
    `${platform}: Hermes compiled ${statSync(bundlePath).size} bytes of JavaScript`
  );
}

checkSingleCopies();
checkAutolinking();
mkdirSync(outputDirectory, { recursive: true });
for (const platform of PLATFORMS) buildReleaseBundle(platform);
