// Screen readers only follow a live region that was in the page before its text changed.
const region = document.body.appendChild(document.createElement("div"));
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0";

export function announce(message: string): void {
  const line = region.appendChild(document.createElement("p"));
  line.textContent = message;
  setTimeout(() => line.remove(), 1_000);
}
