import sharp from "sharp";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

const { staff, colleague, approver, admin } = FEATURED_WORK_IDS;

/** SVG paths, drawn behind the head and over it. */
const HAIR_STYLES = {
  short: {
    back: "",
    front: "M31 45Q26 20 50 19T69 45Q67 35 62 32Q48 37 37 33Q33 37 31 45Z"
  },
  bob: {
    back: "M27 62Q22 18 50 18T73 62Q50 68 27 62Z",
    front: "M31 45Q29 21 50 21T69 45Q62 39 58 30Q48 41 31 45Z"
  },
  long: {
    back: "M24 80Q22 17 50 17T76 80Z",
    front: "M31 47Q29 21 50 21T69 47Q56 41 50 29Q44 41 31 47Z"
  }
};

type Portrait = [
  hairStyle: keyof typeof HAIR_STYLES,
  hairColor: string,
  skinColor: string,
  clothingHue: number
];

/** Everyone else keeps an initial. */
const PORTRAITS_BY_WORK_ID: Record<string, Portrait> = {
  [staff]: ["long", "#7a4526", "#f3cbae", 165],
  [colleague]: ["short", "#1f2329", "#eec39c", 215],
  [approver]: ["bob", "#23202a", "#f1c9a5", 20],
  [admin]: ["bob", "#8d9198", "#eec7a6", 255],
  "0201": ["short", "#3a3d44", "#e9bf9a", 190],
  "0214": ["short", "#b5732f", "#f4cfb4", 120],
  "0215": ["long", "#1d1a1f", "#bd8556", 320],
  "0221": ["short", "#19171a", "#7f5133", 42]
};

function generatePortrait([
  hairStyle,
  hairColor,
  skinColor,
  clothingHue
]: Portrait): Promise<Buffer> {
  const { back, front } = HAIR_STYLES[hairStyle];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="384" height="384" viewBox="6 8 88 88">
    <rect width="100" height="100" fill="hsl(${clothingHue}, 55%, 85%)"/>
    <path d="${back}" fill="${hairColor}"/>
    <ellipse cx="50" cy="101" rx="35" ry="29" fill="hsl(${clothingHue}, 45%, 34%)"/>
    <path d="M43 60V73Q50 84 57 73V60Z" fill="${skinColor}"/>
    <path d="M43 60V68Q50 73 57 68V60Z" opacity="0.12"/>
    <ellipse cx="50" cy="45" rx="18" ry="21" fill="${skinColor}"/>
    <path d="${front}" fill="${hairColor}"/>
    <path d="M43 47v1M57 47v1" stroke="#2b2326" stroke-width="3" stroke-linecap="round"/>
    <path d="M45 56Q50 60 55 56" fill="none" stroke="#2b2326" stroke-width="1.5" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function loadSampleAvatars({
  getUser
}: SampleOffice): Promise<void> {
  for (const [workId, portrait] of Object.entries(PORTRAITS_BY_WORK_ID)) {
    const user = getUser(workId);
    const { url } = await user.call("uploadAttachment", {
      query: { name: "portrait.png" },
      body: await generatePortrait(portrait)
    });
    await user.call("setAvatar", { body: { avatarUrl: url } });
  }
}
