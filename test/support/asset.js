// Stands in for a font or an image, which Metro turns into a number.
module.exports = 1;
