/** Something that can't be done, with the reason in words that are fit to show a driver. */
export class Refusal extends Error {}

export class ProRequired extends Refusal {
  constructor() {
    super('Adding or changing records needs Quartermile Pro.');
  }
}
