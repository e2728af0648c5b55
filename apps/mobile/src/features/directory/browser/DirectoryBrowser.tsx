import { createNotFoundError } from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Breadcrumbs,
  ErrorState,
  QueryFallback,
  SearchField
} from "../../../components/ui";
import { useAndroidBack } from "../../../hooks";
import { useUnitTree } from "../unit-tree";
import type {
  BrowserListProps,
  BrowserLocation,
  BrowserOptions
} from "./browser-options";
import { ContactList } from "./ContactList";
import { SearchResults } from "./SearchResults";
import { UnitContents } from "./UnitContents";

interface DirectoryBrowserProps extends BrowserOptions {
  initialUnitId?: string;
}

/** The unit tree, contacts and search, shared by the Directory tab and the picker. */
export function DirectoryBrowser({
  initialUnitId,
  ...options
}: DirectoryBrowserProps): ReactNode {
  const treeQuery = useUnitTree();
  const tree = treeQuery.data;
  if (!tree) return <QueryFallback query={treeQuery} />;

  const rootUnitId =
    options.withinUnitId ?? tree.listChildren(null)[0]?.id ?? "";
  const rootUnit = tree.findUnit(rootUnitId);
  if (!rootUnit) {
    return (
      <ErrorState
        error={createNotFoundError("Unit", rootUnitId)}
        onRetry={treeQuery.refetch}
      />
    );
  }
  return (
    <LoadedBrowser
      options={options}
      tree={tree}
      rootUnit={rootUnit}
      initialUnitId={initialUnitId ?? rootUnitId}
    />
  );
}

interface Breadcrumb {
  name: string;
  location: BrowserLocation;
}

function LoadedBrowser({
  initialUnitId,
  ...scope
}: Omit<BrowserListProps, "onNavigate"> & {
  initialUnitId: string;
}): ReactNode {
  const { options, tree, rootUnit } = scope;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [location, setLocation] = useState<BrowserLocation>({
    type: "unit",
    unitId: initialUnitId
  });
  const isSearching = searchText.trim() !== "";
  // A unit that is deleted while open falls back to the root.
  const unit =
    (location.type === "unit" && tree.findUnit(location.unitId)) || rootUnit;

  const breadcrumbs = tree
    .getPath(unit.id)
    .filter(({ id }) => tree.isWithin(id, rootUnit.id))
    .map(({ id, name }): Breadcrumb => ({
      name,
      location: { type: "unit", unitId: id }
    }));
  if (location.type === "contacts") {
    breadcrumbs.push({ name: t("directory.myContacts"), location });
  }
  const parentLocation = breadcrumbs.at(-2)?.location;

  function openLocation(newLocation: BrowserLocation): void {
    setSearchText("");
    setLocation(newLocation);
  }

  const backLocation = isSearching ? location : parentLocation;
  useAndroidBack(backLocation !== undefined, () =>
    openLocation(backLocation ?? location)
  );

  const listProps = { ...scope, onNavigate: openLocation };
  return (
    <>
      <SearchField
        label={t(
          options.renderPerson
            ? "directory.searchPeople"
            : "directory.searchUnits"
        )}
        value={searchText}
        onChangeText={setSearchText}
      />
      {isSearching ? (
        <SearchResults
          {...listProps}
          text={searchText.trim()}
          onClear={() => setSearchText("")}
        />
      ) : (
        <>
          {parentLocation && (
            <Breadcrumbs
              items={breadcrumbs}
              onSelect={breadcrumb => openLocation(breadcrumb.location)}
            />
          )}
          {location.type === "contacts" ? (
            <ContactList {...listProps} />
          ) : (
            <UnitContents key={unit.id} {...listProps} unit={unit} />
          )}
        </>
      )}
    </>
  );
}
