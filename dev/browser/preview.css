/* A browser makes a line taller when its nested text has another font. A phone keeps the parent's line height. */
[dir='auto'] span {
  line-height: 0;
}
