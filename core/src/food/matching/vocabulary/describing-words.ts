export const DESCRIBING_WORDS = `a an the of and or with in for to de à en et ou le la les l un une avec pour fresh frozen
  dried chopped finely sliced diced organic leftover large small medium ripe cooked raw grated ground whole g kg ml cl
  frais fraîche bio pack tinned`;
