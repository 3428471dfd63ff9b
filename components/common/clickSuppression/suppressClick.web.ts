function stopPropagation(event: Event): void {
  event.stopPropagation();
}

/** Call when a swipe ends. In the same task, a browser sends a click to the control where a mouse swipe began. */
export function suppressClick(): void {
  window.addEventListener('click', stopPropagation, { capture: true });
  setTimeout(() => window.removeEventListener('click', stopPropagation, { capture: true }));
}
