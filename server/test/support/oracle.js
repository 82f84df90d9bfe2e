// What the API has to answer, worked out from the product's rules with none of core's code.
const MINUTE = 60_000;
const DAY = 86_400_000;
const IDENTITY = /^(givenNames|passportNo)/;

const midnight = (date) => Date.parse(`${date}T00:00:00+07:00`);

/** `details` is flat: `arrivalDate`, `email`, `address`, and per traveller `givenNames.0` and so on. */
export class Oracle {
  requests = [];
  uploads = [[], []];
  holder = null;
  ending = null;
  completed = false;
  filing = false;

  constructor(details, now) {
    Object.assign(this, { details, now });
    this.catchUp();
  }

  get opensAt() {
    return midnight(this.details.arrivalDate) - 3 * DAY;
  }

  get open() {
    return this.now >= this.opensAt;
  }

  get changesOver() {
    return this.now >= midnight(this.details.arrivalDate) + 4 * DAY;
  }

  get status() {
    if (this.ending) return 'refunded';
    if (this.completed) return 'completed';
    return this.filing ? 'filing' : 'scheduled';
  }

  get needsCards() {
    return !this.ending && (!this.completed || [0, 1].some((who) => this.isOutdated(who)));
  }

  get workDue() {
    return this.open && this.needsCards;
  }

  get scheduledFilingAt() {
    return !this.open && this.needsCards && this.status !== 'filing' ? this.opensAt : null;
  }

  cardText(who) {
    const { arrivalDate, address, ...rest } = this.details;
    const own = ['givenNames', 'passportNo', 'occupation'].map((name) => rest[`${name}.${who}`]);
    return [arrivalDate, address, ...own].join('|');
  }

  published = (who) => this.uploads[who].findLast((card) => card.published);

  hasMatchingCard = (who) => this.uploads[who].at(-1)?.text === this.cardText(who);

  isOutdated(who) {
    const card = this.published(who);
    return Boolean(card) && (card !== this.uploads[who].at(-1) || !this.hasMatchingCard(who));
  }

  closeRequests(status, which = () => true) {
    for (const request of this.requests) {
      if (request.status === 'open' && which(request)) request.status = status;
    }
  }

  end(ending) {
    Object.assign(this, { ending, holder: null });
    this.closeRequests('withdrawn');
  }

  catchUp() {
    if (this.ending) return;
    if (this.holder && this.now >= this.heldAt + 30 * MINUTE) this.holder = null;
    this.filing = this.open || (this.filing && Boolean(this.holder));
    if (this.holder) return;
    if (!this.completed && this.changesOver) return this.end('failed');
    this.closeRequests(
      'done',
      ({ at, touches }) =>
        this.now >= at + 15 * MINUTE && !touches.some((who) => this.isOutdated(who)),
    );
  }

  // Each action takes effect and gives true, or gives false where the server has to refuse it.

  change(name, value) {
    const before = this.details[name];
    if (this.ending || this.changesOver || before === value) return false;
    if (name === 'arrivalDate' && midnight(value) + DAY <= this.now) return false;
    const texts = [0, 1].map((who) => this.cardText(who));
    this.details[name] = value;
    const touches = [0, 1].filter((who) => texts[who] !== this.cardText(who));
    this.requests.push({
      name,
      before,
      touches,
      at: this.now,
      status: 'open',
      seen: Boolean(this.holder),
    });
    return true;
  }

  restore(index, status) {
    const request = this.requests[index];
    if (request.status === status) return true;
    const barred = status === 'withdrawn' ? request.seen : IDENTITY.test(request.name);
    const overtaken = this.requests
      .slice(index + 1)
      .some((later) => later.name === request.name && ['open', 'done'].includes(later.status));
    if (request.status !== 'open' || barred || overtaken) return false;
    this.details[request.name] = request.before;
    request.status = status;
    return true;
  }

  cancel() {
    if (this.status === 'scheduled') this.end('cancelled');
    return this.ending === 'cancelled';
  }

  fail() {
    if (this.workDue) this.end('failed');
    return this.ending === 'failed';
  }

  claim(operator, takeOver) {
    const isFree = this.workDue && (!this.holder || takeOver);
    if (this.holder !== operator && !isFree) return false;
    Object.assign(this, { holder: operator, heldAt: this.now });
    for (const request of this.requests) request.seen = true;
    return true;
  }

  release(operator) {
    if (this.holder === operator) this.holder = null;
    return !this.holder;
  }

  upload(operator, who, cardNumber) {
    if (this.holder !== operator || !this.open) return false;
    this.uploads[who].push({ cardNumber, text: this.cardText(who) });
    this.heldAt = this.now;
    return true;
  }

  complete(operator) {
    if (this.status === 'completed' && !this.holder && !this.needsCards) return true;
    if (this.holder !== operator || !this.open || ![0, 1].every(this.hasMatchingCard)) return false;
    for (const cards of this.uploads) cards.at(-1).published = true;
    Object.assign(this, { completed: true, holder: null });
    this.closeRequests('done');
    return true;
  }
}
