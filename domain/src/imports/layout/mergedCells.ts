/**
 * A cell that spans several rows is printed at their middle. Given the middles of such cells and of the rows,
 * this finds each row's cell, and says by how much the worst of them is off centre.
 */
export function spreadOverRows(cells: number[], rows: number[]): { cellOfRow: number[]; error: number } {
  const cellOfRow: number[] = [];
  let error = 0;
  cells.forEach((middle, cell) => {
    const open = rows.slice(cellOfRow.length);
    const errors = open.map((last) => Math.abs(((open[0] ?? last) + last) / 2 - middle));
    const count = cell === cells.length - 1 ? open.length : errors.indexOf(Math.min(...errors)) + 1;
    error = Math.max(error, errors[count - 1] ?? Infinity);
    cellOfRow.push(...Array<number>(count).fill(cell));
  });
  return { cellOfRow, error };
}
