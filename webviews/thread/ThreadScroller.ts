const BOTTOM_TOLERANCE_PX = 24;
/** How much of the question stays in view above a long answer. */
const QUESTION_OVERLAP_PX = 88;

type Anchor = 'lastItem' | 'bottom' | 'none';

/** Follows the newest message as it grows and as the sheet resizes, until the user scrolls away. */
export class ThreadScroller {
  private anchor: Anchor = 'lastItem';
  private assignedScrollTop = 0;

  constructor(
    private readonly viewport: HTMLElement,
    private readonly list: HTMLElement,
  ) {
    viewport.addEventListener('scroll', () => this.handleScroll(), { passive: true });
    const observer = new ResizeObserver(() => this.scrollToAnchor());
    observer.observe(viewport);
    observer.observe(list);
  }

  /** Scrolls to the end, but not past the start of an answer that is taller than the viewport. */
  followLastItem(): void {
    this.anchor = 'lastItem';
    this.scrollToAnchor();
  }

  /** Keeps the visible messages in position while `addOlderItems` inserts above them. */
  preservePosition(addOlderItems: () => void): void {
    const distanceFromEnd = this.viewport.scrollHeight - this.viewport.scrollTop;
    addOlderItems();
    this.anchor = 'none';
    this.setScrollTop(this.viewport.scrollHeight - distanceFromEnd);
  }

  private handleScroll(): void {
    const { scrollTop, scrollHeight, clientHeight } = this.viewport;
    if (scrollTop !== this.assignedScrollTop) {
      const isAtBottom = scrollHeight - scrollTop - clientHeight < BOTTOM_TOLERANCE_PX;
      this.anchor = isAtBottom ? 'bottom' : 'none';
    }
  }

  private scrollToAnchor(): void {
    const lastItem = this.list.lastElementChild;
    if (this.anchor === 'bottom') {
      this.setScrollTop(this.viewport.scrollHeight);
    } else if (this.anchor === 'lastItem' && lastItem instanceof HTMLElement) {
      const isAnswer = lastItem.classList.contains('answer');
      this.setScrollTop(
        isAnswer ? lastItem.offsetTop - QUESTION_OVERLAP_PX : this.viewport.scrollHeight,
      );
    }
  }

  private setScrollTop(scrollTop: number): void {
    this.viewport.scrollTop = scrollTop;
    this.assignedScrollTop = this.viewport.scrollTop;
  }
}
