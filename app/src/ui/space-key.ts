/** Props for a checkbox or a switch, since on the web Space presses only buttons. */
export function onSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
