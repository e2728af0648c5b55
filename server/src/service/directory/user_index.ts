import type { User } from "@chancery/shared";
import { pinyin } from "pinyin-pro";
import type { UserIndexFields } from "../../repository/directory/users";
import { buildSearchVector, foldText } from "../search/tokenizer";

const HAN_RUN_PATTERN = /\p{Script=Han}+/gu;

function convertToSyllables(hanRun: string): string[] {
  return pinyin(hanRun, { type: "array", toneType: "none", surname: "head" });
}

/** 张小伟 yields zhangxiaowei, xiaowei, wei and zxw. Keyboards type ü as v, so both spellings are included. */
function getPinyinSpellings(hanRun: string): string[] {
  const syllables = convertToSyllables(hanRun);
  const suffixes = syllables.map((_syllable, index) =>
    syllables.slice(index).join("")
  );
  const initials = syllables.map(syllable => [...syllable][0]).join("");
  return [
    ...suffixes,
    ...suffixes.map(suffix => suffix.replaceAll("ü", "v")),
    initials
  ];
}

export function buildSortName(name: string): string {
  return foldText(
    name.replace(HAN_RUN_PATTERN, hanRun =>
      convertToSyllables(hanRun).join(" ")
    )
  );
}

/** The derived columns by which the directory sorts and searches. */
export function buildUserIndexFields({
  name,
  workId,
  title
}: Pick<User, "name" | "workId" | "title">): UserIndexFields {
  const pinyinSpellings = (name.match(HAN_RUN_PATTERN) ?? []).flatMap(
    getPinyinSpellings
  );
  const workIdNumbers = workId.match(/\d+/g) ?? [];
  const nameWithoutPunctuation = name.replace(/\p{P}/gu, "");
  const searchTexts = new Set([
    name,
    nameWithoutPunctuation,
    ...pinyinSpellings,
    workId,
    ...workIdNumbers,
    title
  ]);
  return {
    sortName: buildSortName(name),
    searchVector: buildSearchVector([...searchTexts].join(" "), "names")
  };
}
