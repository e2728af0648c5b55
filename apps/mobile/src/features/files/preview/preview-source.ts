import type { FormFile } from "@chancery/client";
import {
  buildRouteUrl,
  routes,
  type DocumentPreview,
  type RouteName,
  type RouteResponse
} from "@chancery/shared";

type PreviewRouteName = {
  [Name in RouteName]: [RouteResponse<Name, unknown>] extends [DocumentPreview]
    ? Name
    : never;
}[RouteName];

/** A record with a route `…/{id}/preview`, whose pages are at `…/{id}/pages/{pageNumber}`. */
export interface PreviewSource {
  route: PreviewRouteName;
  id: string;
}

export interface FilePreviewParams {
  file: FormFile;
  source: PreviewSource;
  /** Applies until the server has responded, and to a file without a preview. */
  canDownload: boolean;
  initialPageNumber?: number;
}

export function buildAttachmentPreviewParams(
  file: FormFile
): FilePreviewParams {
  return {
    file,
    source: { route: "getAttachmentPreview", id: file.id },
    canDownload: true
  };
}

export function buildPageUrl(
  { route, id }: PreviewSource,
  pageNumber: number,
  width: number
): string {
  const previewUrl = buildRouteUrl(routes[route], { params: { id } });
  return previewUrl.replace(/preview$/, `pages/${pageNumber}?width=${width}`);
}
