export default { screens: [] };
