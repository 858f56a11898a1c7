/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useEffect, useRef, useState} from 'preact/hooks';

interface AsReachedProps<Item> {
  items: readonly Item[];
  /** How many are added at a time. */
  step: number;
  className: string;
  children: (item: Item, index: number) => VNode;
}

/** A list that grows as its end nears the screen, so that a long one costs no more to open than a short one. */
export function AsReached<Item>(props: AsReachedProps<Item>): VNode {
  const {items, step, className, children} = props;
  const [count, setCount] = useState(step);
  const end = useRef<HTMLDivElement>(null);
  const hasMore = count < items.length;

  useEffect(() => {
    const observer = new IntersectionObserver(
      entries =>
        entries.some(it => it.isIntersecting) && setCount(count + step),
      {rootMargin: '400px'},
    );
    if (end.current && hasMore) {
      observer.observe(end.current);
    }
    return () => observer.disconnect();
  }, [count, step, hasMore]);

  return (
    <div>
      <ul className={className}>{items.slice(0, count).map(children)}</ul>
      <div ref={end} />
    </div>
  );
}
