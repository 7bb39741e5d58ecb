export { ProductsScreen as default } from '../../features/brands/products-screen';
