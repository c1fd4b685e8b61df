@tailwind base;
@tailwind components;
@tailwind utilities;

@supports (reading-flow: source-order) {
  :has(> .list-cell) {
    reading-flow: source-order;
  }
}
