import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import ts from "typescript";
import type { TourStop } from "./actions";

const SOURCE_DIRECTORY = join(import.meta.dirname, "../../../apps/mobile/src");

function listParamListKeys(path: string) {
  return ts
    .createSourceFile(
      path,
      readFileSync(path, "utf8"),
      ts.ScriptTarget.Latest,
      true
    )
    .statements.filter(ts.isTypeAliasDeclaration)
    .filter(alias => alias.name.text.endsWith("ParamList"))
    .map(alias => alias.type)
    .filter(ts.isTypeLiteralNode)
    .flatMap(type => type.members.map(member => member.name!.getText()));
}

/** Reads the param lists from the source, because Node cannot import React Native screens. */
export function listAppRoutes() {
  const featurePaths = readdirSync(join(SOURCE_DIRECTORY, "features")).map(
    feature => join(SOURCE_DIRECTORY, "features", feature, "navigation.ts")
  );
  return [join(SOURCE_DIRECTORY, "navigation/types.ts"), ...featurePaths]
    .filter(path => existsSync(path))
    .flatMap(listParamListKeys);
}

export function listStopRoutes(stops: TourStop[]): string[] {
  return stops.flatMap(stop => [
    ...(stop.route ? [stop.route] : []),
    ...listStopRoutes(stop.stops ?? [])
  ]);
}
