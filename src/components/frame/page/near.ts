/** Returns a function that watches elements, and calls back once for each as it comes near the screen. */
export function whenNear(onNear: (element: HTMLElement) => void): (elements: Iterable<Element>) => void {
  const watched = new Set<Element>();
  const forget = (element: Element) => {
    watched.delete(element);
    observer.unobserve(element);
  };
  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        if (!isIntersecting) continue;
        forget(target);
        onNear(target as HTMLElement);
      }
    },
    // In a cross-origin frame, the margin counts only if the root is named.
    { root: document, rootMargin: '75% 0px' },
  );
  return (elements) => {
    for (const element of watched) if (!element.isConnected) forget(element);
    for (const element of elements) {
      watched.add(element);
      observer.observe(element);
    }
  };
}
