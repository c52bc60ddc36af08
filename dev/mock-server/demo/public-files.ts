import { renderEnergyGraph } from '../artwork/energy-graph';
import { COLORS } from '../artwork/svg';

export const ENERGY_GRAPH_PATH = '/public/energy.html';

const ENERGY_GRAPH_HTML = `<!DOCTYPE html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Energy graph</title>
<style>html,body,svg{display:block;width:100%;height:100%;margin:0;overflow:hidden;background:${COLORS.card}}</style>
${renderEnergyGraph().replace('slice', 'meet')}
</html>`;

/** The owner's own HTML, by path. */
export const PUBLIC_FILES = {
  [ENERGY_GRAPH_PATH]: ENERGY_GRAPH_HTML,
  '/static/energy.html': ENERGY_GRAPH_HTML,
};
