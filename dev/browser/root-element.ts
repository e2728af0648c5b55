export function getRootElement(): HTMLElement {
  const root = document.getElementById("root");
  if (!root) throw new Error("index.html has no element with id=root");
  return root;
}
