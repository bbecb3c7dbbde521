let provided;

/** App calls this once, with what its entry point handed in. */
export function provideServices(handedIn) {
  provided = handedIn;
}

export const services = () => provided;
