/**
 * A browser scrolls an `overflow: hidden` element to reveal a focused field, which displaces a
 * sheet that is still sliding in. A phone never scrolls such a view.
 */
export function lockHiddenOverflow(): void {
  document.addEventListener(
    "scroll",
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === "hidden") {
        target.scrollTo(0, 0)
      }
    },
    { capture: true }
  )
}
